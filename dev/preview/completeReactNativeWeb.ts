import { BackHandler, TextInput } from 'react-native';

/** Adds the parts of React Native's API that the app needs and react-native-web lacks. */
export function completeReactNativeWeb(): void {
  // The bottom sheet calls this function by its current name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  // A browser has no hardware back button, and react-native-web logs an error for each listener.
  Object.assign(BackHandler, { addEventListener: () => ({ remove: () => undefined }) });
}
