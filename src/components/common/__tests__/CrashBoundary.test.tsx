import { render, screen, userEvent } from '@testing-library/react-native';

import { Text } from '@/components/ui';

import { CrashBoundary } from '../CrashBoundary';

it('renders its children again when the user restarts after a crash', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function UnstableContent() {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <CrashBoundary>
      <UnstableContent />
    </CrashBoundary>,
  );
  shouldThrow = false;

  await userEvent.press(screen.getByRole('button', { name: 'Restart Farewing' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
