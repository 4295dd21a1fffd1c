import { type ReactNode, useId } from 'react';
import { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { MATERIAL_COLORS, type Scenery } from './palette';

const SHRUB_POSITIONS = [62, 78, 94, 110, 126, 142];

function Tree({ transform, scenery }: { transform: string; scenery: Scenery }): ReactNode {
  return (
    <G transform={transform}>
      <Path
        d="M0 0V-46M0-24l-9-12M0-30l9-12"
        stroke={MATERIAL_COLORS.trunk}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={-11} cy={-46} r={14} fill={scenery.foliage} />
      <Circle cx={11} cy={-50} r={15} fill={scenery.foliage} />
      <Circle cy={-64} r={15} fill={scenery.foliageLight} />
    </G>
  );
}

export function Site({ scenery, hasLawn }: { scenery: Scenery; hasLawn: boolean }): ReactNode {
  const skyId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={skyId} x2="0" y2="1">
          <Stop offset="0" stopColor={scenery.skyTop} />
          <Stop offset="1" stopColor={scenery.skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={360} height={190} fill={`url(#${skyId})`} />
      <G fill={scenery.cloud} opacity={0.8}>
        <Rect x={30} y={28} width={56} height={12} rx={6} />
        <Rect x={44} y={20} width={28} height={14} rx={7} />
        <Rect x={272} y={22} width={48} height={10} rx={5} />
      </G>
      <Path d="M0 132Q70 108 150 130T360 122V155H0Z" fill={scenery.hill} />
      <Rect y={152} width={360} height={38} fill={hasLawn ? scenery.lawn : scenery.soil} />
      <Tree transform="translate(22 153)" scenery={scenery} />
      <Tree transform="translate(338 153) scale(0.8)" scenery={scenery} />
      <Rect x={52} y={149} width={256} height={6} rx={1} fill={MATERIAL_COLORS.slab} />
    </G>
  );
}

export function Garden({ scenery, drivewayColor }: { scenery: Scenery; drivewayColor: string }): ReactNode {
  return (
    <G>
      <Path d="M222 153h72l34 37H214zM168 153h24l4 37h-36z" fill={drivewayColor} />
      {SHRUB_POSITIONS.map((x, index) => (
        <Ellipse
          key={x}
          cx={x}
          cy={151}
          rx={10}
          ry={index % 2 ? 7 : 9}
          fill={index % 2 ? scenery.shrubLight : scenery.shrub}
        />
      ))}
    </G>
  );
}
