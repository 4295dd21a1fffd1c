import { memo, type ReactNode, type Ref, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';
import { useAppNavigation } from '../../navigation';
import { Text } from '../Text';
import COLORS from '../theme/colors.json';
import { SignatureFrame } from './SignatureFrame';
import { buildPathData, PAD_HEIGHT, PAD_WIDTH, type Point, type Stroke, toPadPoint } from './strokes';

export const SIGNATURE_GESTURE_ID = 'signature-pad';

const VIEW_BOX = `0 0 ${PAD_WIDTH} ${PAD_HEIGHT}`;

interface SignaturePadProps {
  label: string;
  placeholder: string;
  strokes: readonly Stroke[];
  onChange(strokes: Stroke[]): void;
  /** From `useSignatureUpload`. */
  svgRef: Ref<Svg>;
  hasError?: boolean;
  isDisabled?: boolean;
}

const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }): ReactNode {
  return (
    <Path
      d={buildPathData(stroke)}
      fill="none"
      stroke={COLORS.light.foreground}
      strokeWidth={2.4}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/** From iOS 26, a rightward stroke anywhere on the screen starts the back swipe. */
function useDisabledBackSwipe(): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
}

/** Render it in a stack screen, not in a sheet: it sets that screen's options. */
export function SignaturePad({
  label,
  placeholder,
  strokes,
  onChange,
  svgRef,
  hasError,
  isDisabled,
}: SignaturePadProps): ReactNode {
  const [layoutWidth, setLayoutWidth] = useState(PAD_WIDTH);
  const [activeStroke, setActiveStroke] = useState<Stroke>([]);
  // Several gesture events can arrive between two renders.
  const activeStrokeRef = useRef(activeStroke);
  useDisabledBackSwipe();

  function updateActiveStroke(stroke: Stroke): void {
    activeStrokeRef.current = stroke;
    setActiveStroke(stroke);
  }

  function addPoint(position: Point): void {
    updateActiveStroke([...activeStrokeRef.current, toPadPoint(position, layoutWidth)]);
  }

  function finishStroke(): void {
    onChange([...strokes, activeStrokeRef.current]);
    updateActiveStroke([]);
  }

  const gesture = usePanGesture({
    testID: SIGNATURE_GESTURE_ID,
    enabled: !isDisabled,
    // Activates before the enclosing scroll view's threshold, which keeps that view from scrolling.
    minDistance: 0,
    maxPointers: 1,
    disableReanimated: true,
    onBegin: event => addPoint(event),
    onUpdate: event => addPoint(event),
    onFinalize: () => finishStroke(),
  });

  return (
    <SignatureFrame hasError={hasError}>
      <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
        <Line
          x1="7%"
          x2="93%"
          y1="78%"
          y2="78%"
          stroke={COLORS.light.outline}
          strokeDasharray="4 4"
          opacity={0.6}
        />
      </Svg>
      <View aria-hidden className="absolute inset-0 items-center justify-center px-4">
        {strokes.length === 0 && activeStroke.length === 0 && (
          <Text variant="secondary" className="text-center">
            {placeholder}
          </Text>
        )}
      </View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          accessibilityHint={placeholder}
          collapsable={false}
          className="flex-1"
          onLayout={event => setLayoutWidth(event.nativeEvent.layout.width)}
        >
          <Svg ref={svgRef} width="100%" height="100%" viewBox={VIEW_BOX}>
            {strokes.map((stroke, index) => (
              <StrokePath key={index} stroke={stroke} />
            ))}
            {activeStroke.length > 0 && <StrokePath stroke={activeStroke} />}
          </Svg>
        </View>
      </GestureDetector>
    </SignatureFrame>
  );
}
