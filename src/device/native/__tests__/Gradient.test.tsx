import { render } from '@testing-library/react-native';
import LinearGradient from 'react-native-linear-gradient';

import { dealGradient } from '@/theme';

import { Gradient } from '../Gradient';

jest.mock('react-native-linear-gradient', () => jest.fn(() => null));

it.each([
  ['horizontal', { x: 1, y: 0 }],
  ['vertical', { x: 0, y: 1 }],
] as const)('draws a %s gradient from the top left corner', (direction, expectedEnd) => {
  render(<Gradient direction={direction} colors={dealGradient} />);

  expect(jest.mocked(LinearGradient).mock.lastCall?.[0]).toMatchObject({
    start: { x: 0, y: 0 },
    end: expectedEnd,
  });
});
