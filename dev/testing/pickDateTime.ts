import { fireEvent, screen } from '@testing-library/react-native';

/** Sets the date or time field named `label` to `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(label: string, value: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${label},`) }));
  fireEvent.changeText(await screen.findByLabelText('Picker value'), value);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  await screen.findByRole('button', { name: new RegExp(`^${label},`) });
}
