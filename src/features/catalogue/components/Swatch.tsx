import clsx from 'clsx';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../shared/ports';
import { Photo } from '../../../shared/ui';
import { lightenHex } from '../domain/hexColours';

const HIGHLIGHT_WHITE_RATIO = 0.18;
const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

interface SwatchProps {
  hex: string | null;
  /** Covers the colour. */
  imagePath?: string | null;
  /** Must give the swatch its dimensions. */
  className: string;
}

export function Swatch({ hex, imagePath, className }: SwatchProps): ReactNode {
  const { Gradient } = useServices();
  return (
    <View aria-hidden className={clsx('overflow-hidden bg-muted', className)}>
      {hex ? (
        <Gradient
          colors={[lightenHex(hex, HIGHLIGHT_WHITE_RATIO), hex]}
          start={TOP_LEFT}
          end={BOTTOM_RIGHT}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {imagePath ? <Photo path={imagePath} className="flex-1" /> : null}
    </View>
  );
}
