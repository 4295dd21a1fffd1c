import { vars } from 'nativewind';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions, View } from 'react-native';
import { useRequiredContext } from '../../lib/useRequiredContext';
import { useServices } from '../../ports';
import { JsonStorage } from '../../storage/JsonStorage';
import COLORS from './colors.json';

export type ColorScheme = 'light' | 'dark';
export type ThemePreference = ColorScheme | 'system';
export type ColorToken = keyof typeof COLORS.light;

interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorToken, string>;
  /** Whether the phone's text size leaves no room for text in columns. */
  isLargeText: boolean;
  preference: ThemePreference;
  savePreference(preference: ThemePreference): Promise<void>;
}

const PREFERENCE_KEY = 'theme';
const MIN_LARGE_FONT_SCALE = 1.35;
const CSS_VARIABLES = { light: vars(COLORS.light), dark: vars(COLORS.dark) };

const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { openStorage, setColorScheme } = useServices();
  const [storage] = useState(() => new JsonStorage<ThemePreference>(openStorage('preferences')));
  const [preference, setPreference] = useState<ThemePreference>('system');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const isLargeText = useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;

  useEffect(() => {
    void storage.readValue(PREFERENCE_KEY).then(stored => setPreference(stored ?? 'system'));
  }, [storage]);

  useEffect(() => {
    setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [setColorScheme, preference]);

  const theme = useMemo<Theme>(
    () => ({
      scheme,
      colors: COLORS[scheme],
      isLargeText,
      preference,
      savePreference: newPreference => {
        setPreference(newPreference);
        return storage.writeValues([[PREFERENCE_KEY, newPreference]]);
      },
    }),
    [scheme, isLargeText, preference, storage],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View className="flex-1 bg-background" style={CSS_VARIABLES[scheme]}>
        {children}
      </View>
    </ThemeContext>
  );
}
