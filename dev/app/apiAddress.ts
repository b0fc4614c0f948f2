import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The API runs on the machine that served the app, so a phone needs no setting to find it. */
export function apiAddress(): string {
  const host = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const { hostname, port } = new URL(`http://${host}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? port}`;
}
