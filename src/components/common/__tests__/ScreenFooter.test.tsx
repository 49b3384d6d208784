import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ScreenFooter } from '../Screen';

function renderFooter() {
  render(
    <SafeAreaInsetsContext value={{ top: 44, bottom: 34, left: 0, right: 0 }}>
      <ScreenFooter />
    </SafeAreaInsetsContext>,
  );
}

it('keeps clear of the bottom inset', () => {
  renderFooter();

  expect(screen.root).toHaveStyle({ paddingBottom: 34 });
});

it('drops the bottom inset while the keyboard is open', () => {
  renderFooter();

  act(() => DeviceEventEmitter.emit('keyboardWillShow', {}));

  expect(screen.root).toHaveStyle({ paddingBottom: 12 });
});
