import NativeClipboard from '@react-native-clipboard/clipboard';

import { clipboard } from '../clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

it('writes the text to the system clipboard', () => {
  clipboard.copyText('K7QX2M');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('K7QX2M');
});
