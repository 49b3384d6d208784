import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { WIDGET_SNAPSHOT_VERSION, type HomeScreenWidgets, type WidgetSnapshot } from '@/device/widgets';

import { renderWidget, WIDGET_NAMES } from './renderWidget';

const SNAPSHOT_KEY = 'farewing.widgetSnapshot';

async function loadAndroidSnapshot(): Promise<WidgetSnapshot | null> {
  const snapshot: WidgetSnapshot | null = JSON.parse((await AsyncStorage.getItem(SNAPSHOT_KEY)) ?? 'null');
  return snapshot?.version === WIDGET_SNAPSHOT_VERSION ? snapshot : null;
}

function createAndroidWidgets(): HomeScreenWidgets {
  // Runs when a widget is added or resized, and every 30 minutes, even while the app is closed.
  registerWidgetTaskHandler(async task =>
    task.renderWidget(renderWidget(task.widgetInfo, await loadAndroidSnapshot(), Date.now())),
  );
  return {
    async saveSnapshot(snapshot) {
      await AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
      for (const widgetName of WIDGET_NAMES) {
        await requestWidgetUpdate({
          widgetName,
          renderWidget: info => renderWidget(info, snapshot, Date.now()),
        });
      }
    },
  };
}

function createIosWidgets(): HomeScreenWidgets {
  // Implemented in modules/widget-store.
  const store = requireNativeModule<{ saveSnapshot(json: string): Promise<void> }>('WidgetStore');
  return { saveSnapshot: snapshot => store.saveSnapshot(JSON.stringify(snapshot)) };
}

export function createHomeScreenWidgets(): HomeScreenWidgets {
  return Platform.OS === 'android' ? createAndroidWidgets() : createIosWidgets();
}
