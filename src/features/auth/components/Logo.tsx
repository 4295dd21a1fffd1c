import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text, useTheme } from '../../../shared/ui';

/** The mark is the path of assets/icon.svg. */
export function Logo(): ReactNode {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-3">
      <View aria-hidden className="size-11 rounded-xl bg-primary">
        <Svg width="100%" height="100%" viewBox="0 0 72 72">
          <Path
            d="M19.3 37.9 36 23.4l16.7 14.5M26.6 47.4l9.4-8.2 9.4 8.2"
            fill="none"
            stroke={colors['on-primary']}
            strokeWidth={5.4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
        {t('appName')}
      </Text>
    </View>
  );
}
