import { captureException, init } from '@sentry/react-native';
import { SENTRY_DSN } from './settings';

export const startCrashReports = (): void => {
  if (SENTRY_DSN) {
    init({ dsn: SENTRY_DSN, maxBreadcrumbs: 0 });
  }
};

export const reportCrash = (error: unknown): void => {
  captureException(error);
};
