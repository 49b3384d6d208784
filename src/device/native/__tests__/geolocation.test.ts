import NativeGeolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import { geolocation } from '../geolocation';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
  requestAuthorization: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

const RESPONSE = { coords: { latitude: 42.36, longitude: -71.01, accuracy: 12 } };

function startWatching() {
  const onUpdate = jest.fn();
  const stopWatching = geolocation.watchPosition(onUpdate);
  const [resolvePosition, rejectPosition] = (NativeGeolocation.getCurrentPosition as jest.Mock).mock.lastCall;
  return { onUpdate, stopWatching, resolvePosition, rejectPosition };
}

afterEach(() => jest.clearAllMocks());

it('reports the coordinates and their accuracy', () => {
  const { onUpdate, resolvePosition } = startWatching();

  resolvePosition(RESPONSE);

  expect(onUpdate).toHaveBeenCalledWith({
    status: 'available',
    position: { lat: 42.36, lon: -71.01, accuracyMeters: 12 },
  });
});

it('reports a denied permission without starting a watch', () => {
  const { onUpdate, rejectPosition } = startWatching();

  rejectPosition({ code: 1 });

  expect(onUpdate).toHaveBeenCalledWith({ status: 'denied' });
  expect(NativeGeolocation.watchPosition).not.toHaveBeenCalled();
});

it('keeps watching after the first request times out', () => {
  startWatching().rejectPosition({ code: 3 });

  expect(NativeGeolocation.watchPosition).toHaveBeenCalledTimes(1);
});

it('clears the watch when stopped', () => {
  const { stopWatching, resolvePosition } = startWatching();
  resolvePosition(RESPONSE);

  stopWatching();

  expect(NativeGeolocation.clearWatch).toHaveBeenCalledWith(1000);
});

it('starts no watch if it was stopped before the first position', () => {
  const { stopWatching, resolvePosition } = startWatching();

  stopWatching();
  resolvePosition(RESPONSE);

  expect(NativeGeolocation.watchPosition).not.toHaveBeenCalled();
});

describe('on Android', () => {
  function startAndroidWatch() {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const onUpdate = jest.fn();
    geolocation.watchPosition(onUpdate);
    platform.restore();
    const [grantPermission, denyPermission] = (NativeGeolocation.requestAuthorization as jest.Mock).mock
      .lastCall;
    return { onUpdate, grantPermission, denyPermission };
  }

  it('watches with the fused provider once permission is granted', () => {
    startAndroidWatch().grantPermission();

    expect(NativeGeolocation.setRNConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({ locationProvider: 'playServices' }),
    );
    expect(NativeGeolocation.watchPosition).toHaveBeenCalledTimes(1);
  });

  it('reports a denied permission', () => {
    const { onUpdate, denyPermission } = startAndroidWatch();

    denyPermission({ code: 1 });

    expect(onUpdate).toHaveBeenCalledWith({ status: 'denied' });
  });
});
