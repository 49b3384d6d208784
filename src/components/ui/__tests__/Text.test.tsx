import { render, screen } from '@testing-library/react-native';

import { Text } from '../Text';

const UNNORMALIZED = { normalizer: (text: string) => text };

it('prevents bad line breaks in every string child', () => {
  render(
    <Text>
      {'1 stop'}
      {' · '}
      {'2 bags'}
    </Text>,
  );

  expect(screen.getByText('1\u00A0stop\u00A0· 2\u00A0bags', UNNORMALIZED)).toBeOnTheScreen();
});

it('leaves the spaces of selectable text unchanged', () => {
  render(<Text selectable>12 rue Cler · Paris</Text>);

  expect(screen.getByText('12 rue Cler · Paris', UNNORMALIZED)).toBeOnTheScreen();
});
