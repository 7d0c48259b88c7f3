// A test changes these with jest.mock('@env', () => ({ ... })).
// API_URL is never called: setup.js sends requests to phone.connectTo's server.
export const API_URL = 'https://api.invalid';
export const MAPS_KEY_ANDROID = 'sample-android-key';
export const MAPS_KEY_IOS = 'sample-ios-key';
export const SENTRY_DSN = undefined;
