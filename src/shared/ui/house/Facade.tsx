import { type ReactNode, useId } from 'react';
import { Defs, G, Path, Pattern, Rect } from 'react-native-svg';
import { type HouseColors, MATERIAL_COLORS } from './palette';

const { highlight, shadow, handle } = MATERIAL_COLORS;
const WALL_PATH = 'M56 94h248v56H56z';
const ROOF_PATH = 'M44 94L104 52H256L316 94Z';

function Walls({ color }: { color: string }): ReactNode {
  const patternId = useId();
  return (
    <G>
      <Defs>
        <Pattern id={patternId} width={12} height={8} patternUnits="userSpaceOnUse">
          <Path d="M0 0H12M0 4H12M3 0V4M9 4V8" stroke={highlight} strokeOpacity={0.35} strokeWidth={0.7} />
        </Pattern>
      </Defs>
      <Path d={WALL_PATH} fill={color} />
      <Path d={WALL_PATH} fill={`url(#${patternId})`} />
      <Rect x={56} y={94} width={248} height={7} fill={shadow} opacity={0.16} />
    </G>
  );
}

function Roof({ color }: { color: string }): ReactNode {
  const patternId = useId();
  return (
    <G>
      <Defs>
        <Pattern id={patternId} width={6} height={6} patternUnits="userSpaceOnUse">
          <Path d="M1 0V6" stroke={highlight} strokeOpacity={0.12} />
        </Pattern>
      </Defs>
      <Path d={ROOF_PATH} fill={color} />
      <Path d={ROOF_PATH} fill={`url(#${patternId})`} />
      <Rect x={42} y={92} width={276} height={4} rx={1.5} fill={color} />
    </G>
  );
}

function Window({ x, color, glassColor }: { x: number; color: string; glassColor: string }): ReactNode {
  return (
    <G transform={`translate(${x} 103)`}>
      <Rect width={30} height={36} rx={1} fill={color} />
      <Rect x={2} y={2} width={26} height={32} fill={glassColor} />
      <Path d="M2 34l15-32h8l-15 32z" fill={highlight} opacity={0.3} />
      <Path d="M15 1v34M0 24h30" stroke={color} strokeWidth={1.6} />
    </G>
  );
}

function Portico({ color, roofColor }: { color: string; roofColor: string }): ReactNode {
  return (
    <G>
      <Path d="M148 150V86L180 64L212 86V150Z" fill={color} />
      <Path
        d="M143 89L180 63L217 89"
        fill="none"
        stroke={roofColor}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={160} y={98} width={40} height={52} fill={shadow} opacity={0.18} />
    </G>
  );
}

function FrontDoor({ color, glassColor }: { color: string; glassColor: string }): ReactNode {
  return (
    <G>
      <Rect x={168} y={103} width={24} height={47} fill={color} />
      <Rect x={172} y={108} width={4} height={36} fill={glassColor} opacity={0.85} />
      <Rect x={187.5} y={120} width={1.6} height={14} fill={handle} />
    </G>
  );
}

function GarageDoor({ color }: { color: string }): ReactNode {
  return (
    <G>
      <Rect x={222} y={106} width={72} height={44} fill={color} />
      <Path d="M222 115h72M222 124h72M222 133h72M222 142h72" stroke={highlight} opacity={0.2} />
    </G>
  );
}

export function Facade({ colors, glassColor }: { colors: HouseColors; glassColor: string }): ReactNode {
  return (
    <G>
      <Walls color={colors.walls} />
      <Roof color={colors.roof} />
      <Window x={68} color={colors.windows} glassColor={glassColor} />
      <Window x={106} color={colors.windows} glassColor={glassColor} />
      <Portico color={colors.portico} roofColor={colors.roof} />
      <FrontDoor color={colors.frontDoor} glassColor={glassColor} />
      <GarageDoor color={colors.garageDoor} />
    </G>
  );
}
