import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FieldFrame } from '../../../shared/forms';
import { PALETTE } from '../domain/palette';
import { Swatch } from './Swatch';

interface PaletteFieldProps {
  selectedHex: string | null;
  onSelect(hex: string): void;
}

export function PaletteField({ selectedHex, onSelect }: PaletteFieldProps): ReactNode {
  const { t } = useTranslation('catalogue');
  return (
    <FieldFrame label={t('option.palette')}>
      <View role="radiogroup" aria-label={t('option.palette')} className="-mx-1 flex-row flex-wrap">
        {PALETTE.map(({ name, hex }) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={t(`palette.${name}`)}
            aria-checked={hex === selectedHex}
            onPress={() => onSelect(hex)}
            className={clsx(
              'h-11 w-[16.66%] rounded-xl border-2 p-0.5 active:opacity-70',
              hex === selectedHex ? 'border-link' : 'border-background',
            )}
          >
            <Swatch hex={hex} className="flex-1 rounded-lg border border-border" />
          </Pressable>
        ))}
      </View>
    </FieldFrame>
  );
}
