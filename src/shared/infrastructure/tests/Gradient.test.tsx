import { render, screen } from '@testing-library/react-native';
import { Gradient } from '../Gradient';

test('passes the colours and direction to the native view', () => {
  render(<Gradient colors={['#FFFFFF', '#2563EB']} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} />);

  expect(screen.root.props).toMatchObject({
    colors: [0xffffffff, 0xff2563eb],
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 1, y: 1 },
  });
});
