import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card, House } from '../../../shared/ui';
import { useHouseColors } from '../hooks/selectionHooks';

const FULL_ASPECT_RATIO = 2;
// The widest crop that still shows the whole house.
const COMPACT_ASPECT_RATIO = 2.8;
const MIN_FULL_WINDOW_HEIGHT = 720;

/** Cropped on a short window or with large text, which leaves room for the content below. */
export function HousePreview({ jobId }: { jobId: string }): ReactNode {
  const colors = useHouseColors(jobId);
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_WINDOW_HEIGHT;
  return (
    <Card isFlush className="w-full max-w-[560px] self-center">
      <House
        phase="complete"
        colors={colors}
        aspectRatio={isCompact ? COMPACT_ASPECT_RATIO : FULL_ASPECT_RATIO}
      />
    </Card>
  );
}
