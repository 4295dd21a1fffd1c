import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup, Text, useIsCompactWindow } from '../../../shared/ui';
import type { ImportKind } from '../domain/importReport';

/** Decorative: the text below it names the columns. */
export function ExampleSheet({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation('imports');
  const isCompact = useIsCompactWindow();
  const rows = t(`kinds.${kind}.example`).split('\n');
  return (
    <View aria-hidden className={isCompact ? undefined : 'rounded-3xl bg-info p-4'}>
      <ListGroup>
        {rows.map((row, rowIndex) => (
          <View key={row} className={clsx('flex-row', rowIndex === 0 ? 'bg-muted' : 'bg-card')}>
            {row.split('|').map((cell, columnIndex) => (
              <View
                key={columnIndex}
                className={clsx('flex-1 border-border py-2.5 pl-2 pr-1', columnIndex > 0 && 'border-l')}
              >
                <Text
                  variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1}
                >
                  {cell}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </ListGroup>
    </View>
  );
}
