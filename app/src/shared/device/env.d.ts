// react-native-dotenv replaces these with the values in app/.env at build time.
declare module '@env' {
  export const API_URL: string | undefined;
  export const MAPS_KEY_ANDROID: string | undefined;
  export const MAPS_KEY_IOS: string | undefined;
  export const SENTRY_DSN: string | undefined;
}
