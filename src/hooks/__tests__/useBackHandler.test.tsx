import { NavigationContext, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useBackHandler } from '../useBackHandler';

const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

function pressBackOnScreen({ isFocused }: { isFocused: boolean }) {
  const navigation = { isFocused: () => isFocused } as NavigationProp<ParamListBase>;
  const onBack = jest.fn();
  renderHook(() => useBackHandler(true, onBack), {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
  const handleBack = addEventListener.mock.lastCall![1] as () => boolean;
  return { isHandled: handleBack(), callCount: onBack.mock.calls.length };
}

beforeAll(() => jest.replaceProperty(Platform, 'OS', 'android'));

it('handles the back action on the top screen', () => {
  expect(pressBackOnScreen({ isFocused: true })).toEqual({ isHandled: true, callCount: 1 });
});

it('leaves the back action to the navigator while another screen is on top', () => {
  expect(pressBackOnScreen({ isFocused: false })).toEqual({ isHandled: false, callCount: 0 });
});
