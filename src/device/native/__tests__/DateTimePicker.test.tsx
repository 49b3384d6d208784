import SystemPicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ModalHost } from '@/components/modals';

import { DateTimePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function renderPicker(platform: 'ios' | 'android', mode: 'date' | 'time', initialValue: string) {
  jest.replaceProperty(Platform, 'OS', platform);
  const props = { mode, initialValue, onSelect: jest.fn(), onClose: jest.fn() };
  render(<DateTimePicker isOpen title="Departure" {...props} />, { wrapper: ModalHost });
  return props;
}

function getSystemProps() {
  return jest.mocked(SystemPicker).mock.lastCall![0];
}

function changeSystemValue(date: Date) {
  act(() =>
    getSystemProps().onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date),
  );
}

it("starts on the given day in the phone's time zone", () => {
  renderPicker('android', 'date', '1991-04-18');

  expect(getSystemProps().value).toEqual(new Date(1991, 3, 18, 12));
});

it("selects the time that Android's dialog confirms", () => {
  const { onSelect } = renderPicker('android', 'time', '12:00');

  changeSystemValue(new Date(2024, 0, 10, 18, 5));

  expect(onSelect).toHaveBeenCalledWith('18:05');
});

it('selects the date on the iOS wheels only when Done is pressed', () => {
  const { onSelect } = renderPicker('ios', 'date', '1991-04-18');
  changeSystemValue(new Date(1992, 1, 29, 23, 30));
  expect(onSelect).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect).toHaveBeenCalledWith('1992-02-29');
});
