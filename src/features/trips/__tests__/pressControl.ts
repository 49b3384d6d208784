import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '@dev/testing/renderApp';

const ANIMATION_MS = 500;

export async function pressControl(name: string | RegExp, role: 'button' | 'tab' = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
  await advanceTime(ANIMATION_MS);
}
