import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { SIGN_IN_CODE } from '../api/accountHandlers';
import { advanceTime } from './renderApp';

/** Also waits for the popup or screen transition that the control starts. */
export async function pressAndSettle(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(300);
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function requestSignInCode(email = 'maya@example.com'): Promise<void> {
  await fillField('E-mail address', email);
  await pressAndSettle('E-mail me a code');
}

export async function signInByEmail(email?: string): Promise<void> {
  await requestSignInCode(email);
  // The last digit closes the screen, so the blur event of userEvent would have no target.
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), SIGN_IN_CODE);
  await advanceTime(300);
}
