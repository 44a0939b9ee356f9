import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26, a swipe anywhere goes back by default, which conflicts with charts and sliders.
  fullScreenGestureEnabled: false,
};
