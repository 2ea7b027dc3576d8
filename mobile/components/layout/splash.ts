import { SplashScreen } from 'expo-router';

export const hideSplash = (): void => SplashScreen.hide();
