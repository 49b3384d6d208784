import type { ComponentType } from 'react';
import { AppRegistry, TextInput } from 'react-native';

export const rootElement = document.getElementById('root')!;

export function mountComponent(component: ComponentType): void {
  // The sheet calls currentlyFocusedInput, which react-native-web only has under its former name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  AppRegistry.registerComponent('Preview', () => component);
  AppRegistry.runApplication('Preview', { rootTag: rootElement });
}
