import { requireNativeModule } from 'expo';
import { AppRegistry, Platform } from 'react-native';

import type { WidgetSnapshot } from '@/device/widgets';

import { createHomeScreenWidgets } from '../widgets';
import storedSnapshot from './widgetSnapshot.v1.json';

const mockDrawWidget = jest.fn();

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
// Only the native module is replaced, so that the library converts and validates the real element trees.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (widgetName: string) => [{ widgetName, widgetId: 1, width: 350 }],
    drawWidgetById: (trees: unknown, widgetName: string) => mockDrawWidget(trees, widgetName),
  },
}));

const SNAPSHOT = storedSnapshot as WidgetSnapshot;
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

function createWidgets(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createHomeScreenWidgets();
}

/** Runs Android's periodic update at `time`, and returns the drawn tree as JSON. */
async function redrawWidget(widgetName: string, time = '2027-03-09T15:51:00-05:00') {
  jest.setSystemTime(Date.parse(time));
  const runTask = registerHeadlessTask.mock.lastCall![1]();
  await runTask({ widgetName, widgetId: 1, width: 350, widgetAction: 'WIDGET_UPDATE' });
  return JSON.stringify(mockDrawWidget.mock.lastCall[0].light);
}

afterEach(() => mockDrawWidget.mockClear());

describe('Android', () => {
  it('draws both widgets in both colour schemes', async () => {
    await createWidgets('android').saveSnapshot(SNAPSHOT);

    const backgrounds = mockDrawWidget.mock.calls.map(([{ light, dark }, widgetName]) => [
      widgetName,
      light.props.backgroundColor,
      dark.props.backgroundColor,
    ]);
    expect(backgrounds).toEqual([
      ['TripsWidget', '#FFFFFF', '#171B22'],
      ['AlertsWidget', '#FFFFFF', '#171B22'],
    ]);
  });

  it.each([
    ['2027-03-01T12:00:00-05:00', 'Leaves in 8 days · Mar 9, 18:05'],
    ['2027-03-09T15:51:00-05:00', 'Leaves in under 3h · 18:05'],
    ['2027-03-09T17:45:00-05:00', 'Leaves in under 30 min · 18:05'],
    ['2027-03-09T18:05:00-05:00', 'No upcoming trips'],
  ])('redraws the stored snapshot at %s', async (time, expectedText) => {
    await createWidgets('android').saveSnapshot(SNAPSHOT);

    expect(await redrawWidget('TripsWidget', time)).toContain(`"text":"${expectedText}"`);
  });

  it('names the date of data from an earlier day', async () => {
    await createWidgets('android').saveSnapshot(SNAPSHOT);

    expect(await redrawWidget('AlertsWidget', '2027-03-10T08:00:00-05:00')).toContain('as of Mar 9');
  });

  it.each([
    ['TripsWidget', 'farewing://flights/TP218-2027-03-09-BOS'],
    ['AlertsWidget', 'farewing://alerts/route'],
  ])('links %s to its screen', async (widgetName, expectedUrl) => {
    await createWidgets('android').saveSnapshot(SNAPSHOT);

    expect(await redrawWidget(widgetName)).toContain(`"uri":"${expectedUrl}"`);
  });

  it('ignores a stored snapshot of another version', async () => {
    await createWidgets('android').saveSnapshot({ ...SNAPSHOT, version: 2 });

    expect(await redrawWidget('TripsWidget')).toContain('Open Farewing to get started.');
  });
});

describe('iOS', () => {
  it('hands the snapshot to the native module as JSON', async () => {
    const saveSnapshot = jest.fn();
    jest.mocked(requireNativeModule).mockReturnValue({ saveSnapshot });

    await createWidgets('ios').saveSnapshot(SNAPSHOT);

    expect(JSON.parse(saveSnapshot.mock.lastCall[0])).toEqual(SNAPSHOT);
  });

  it("decodes exactly the snapshot's field names in Swift", () => {
    const source = require('node:fs').readFileSync('ios/FarewingWidgets/WidgetSnapshot.swift', 'utf8');
    const collectNames = (text: string, pattern: RegExp) =>
      new Set(Array.from(text.matchAll(pattern), match => match[1]));

    expect(collectNames(source, /^ {2}let (\w+):/gm)).toEqual(
      collectNames(JSON.stringify(SNAPSHOT), /"(\w+)":/g),
    );
  });
});
