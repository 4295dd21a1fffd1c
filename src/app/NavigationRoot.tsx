import { type InitialState, NavigationContainer, type Theme } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { OverlayProviders, useTheme } from '../shared/ui';

const FONTS: Theme['fonts'] = {
  regular: { fontFamily: 'Inter-Regular', fontWeight: 'normal' },
  medium: { fontFamily: 'Inter-Medium', fontWeight: 'normal' },
  bold: { fontFamily: 'Inter-SemiBold', fontWeight: 'normal' },
  heavy: { fontFamily: 'Inter-Bold', fontWeight: 'normal' },
};

export function NavigationRoot({
  initialState,
  children,
}: PropsWithChildren<{ initialState?: InitialState }>): ReactNode {
  const { scheme, colors } = useTheme();
  const theme = useMemo<Theme>(
    () => ({
      dark: scheme === 'dark',
      fonts: FONTS,
      colors: {
        primary: colors.link,
        background: colors.background,
        card: colors.card,
        text: colors.foreground,
        border: colors.border,
        notification: colors.destructive,
      },
    }),
    [scheme, colors],
  );
  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <OverlayProviders>{children}</OverlayProviders>
    </NavigationContainer>
  );
}
