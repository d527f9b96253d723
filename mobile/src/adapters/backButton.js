import { BackHandler } from 'react-native';

export const backButton = {
  /**
   * Calls `onPress` in place of the default action of Android's back button, until the returned
   * function is called. Only the latest listener is called.
   */
  addListener(onPress) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  },
};
