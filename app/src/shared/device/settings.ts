import {
  API_URL as CONFIGURED_API_URL,
  MAPS_KEY_ANDROID,
  MAPS_KEY_IOS,
  SENTRY_DSN as CONFIGURED_SENTRY_DSN,
} from '@env';
import { Platform } from 'react-native';

// Only a debug build gets this far without an address: see app/readSettings.js.
const LOCAL_SANDBOX = 'http://127.0.0.1:3000';

export const API_URL: string = CONFIGURED_API_URL || LOCAL_SANDBOX;

export const HAS_MAPS_KEY = Boolean(
  Platform.OS === 'ios' ? MAPS_KEY_IOS : MAPS_KEY_ANDROID,
);

export const SENTRY_DSN: string | undefined = CONFIGURED_SENTRY_DSN;
