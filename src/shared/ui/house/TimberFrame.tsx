import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { MATERIAL_COLORS } from './palette';

const STUDS_PATH = Array.from({ length: 21 }, (_, index) => `M${(58 + index * 12.2).toFixed(1)} 94V150`).join(
  '',
);
const BRACING_PATH = 'M56 149H304M56 122H304M58 149L95 94M302 149L265 94';
const TRUSS_PATH =
  'M44 94L104 52H256L316 94ZM104 52V94L142 52L180 94L218 52L256 94V52M74 73L104 94M286 73L256 94';

export function TimberFrame(): ReactNode {
  return (
    <G fill="none" strokeLinejoin="round">
      <Path d={STUDS_PATH + BRACING_PATH} stroke={MATERIAL_COLORS.stud} strokeWidth={2} />
      <Path d={TRUSS_PATH} stroke={MATERIAL_COLORS.truss} strokeWidth={2.6} />
    </G>
  );
}
