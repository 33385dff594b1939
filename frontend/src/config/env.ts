import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** In development, the machine that serves the bundle is taken to run the server too. */
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const configuredUrl = process.env.EXPO_PUBLIC_SERVER_URL;

export const serverUrl: string =
  Platform.OS === 'web'
    ? window.location.origin
    : (configuredUrl ?? `http://${developmentHost}:8080`).replace(/\/+$/, '');

export const hasAndroidMapsKey: boolean = Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
