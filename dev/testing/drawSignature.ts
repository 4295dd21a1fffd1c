import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { SIGNATURE_GESTURE_ID, type Stroke } from '../../src/shared/ui/signature';

const SIGNATURE_STROKE = [
  { x: 40, y: 110 },
  { x: 80, y: 30 },
  { x: 120, y: 110 },
  { x: 260, y: 70 },
];

/** Draws one stroke on the signature pad. A stroke of one point is a tap. */
export async function drawSignature(stroke: Stroke = SIGNATURE_STROKE): Promise<void> {
  await screen.findByLabelText('Signature pad');
  const [firstPoint, ...laterPoints] = stroke;
  const gesture = createGestureController(SIGNATURE_GESTURE_ID);
  await act(async () => {
    gesture.begin({ ...firstPoint });
    gesture.activate({ ...firstPoint });
    laterPoints.forEach(point => gesture.update({ ...point }));
    gesture.end();
  });
}
