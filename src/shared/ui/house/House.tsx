import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';
import { Facade } from './Facade';
import { Garden, Site } from './Landscape';
import { DEFAULT_HOUSE_COLORS, type HouseColors, SCENERIES } from './palette';
import { TimberFrame } from './TimberFrame';

const WIDTH = 360;
const HEIGHT = 190;
// The share of any vertical crop that is taken from the sky rather than the ground.
const SKY_CROP_RATIO = 0.66;

export type HousePhase = 'slab' | 'frame' | 'lockUp' | 'complete';

interface HouseProps {
  phase: HousePhase;
  colors?: Partial<HouseColors>;
  /** Width over height. The drawing fills its parent's width and is cropped to this ratio. */
  aspectRatio?: number;
}

export function House({ phase, colors, aspectRatio = WIDTH / HEIGHT }: HouseProps): ReactNode {
  const { t } = useTranslation();
  const scenery = SCENERIES[useTheme().scheme];
  const houseColors = { ...DEFAULT_HOUSE_COLORS, ...colors };
  const visibleHeight = Math.min(HEIGHT, WIDTH / aspectRatio);
  const viewBox = `0 ${(HEIGHT - visibleHeight) * SKY_CROP_RATIO} ${WIDTH} ${visibleHeight}`;
  return (
    <View role="img" aria-label={t(`house.${phase}`)} className="w-full" style={{ aspectRatio }}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMidYMid slice">
        <Site scenery={scenery} hasLawn={phase === 'complete'} />
        {phase === 'frame' && <TimberFrame />}
        {(phase === 'lockUp' || phase === 'complete') && (
          <Facade colors={houseColors} glassColor={scenery.glass} />
        )}
        {phase === 'complete' && <Garden scenery={scenery} drivewayColor={houseColors.driveway} />}
      </Svg>
    </View>
  );
}
