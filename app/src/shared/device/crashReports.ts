import { captureException, init } from '@sentry/react-native';
import { anonymizeCrash } from './anonymizeCrash';
import { SENTRY_DSN } from './settings';

/** Does nothing unless a DSN is set. */
export const startCrashReports = (): void => {
  if (!SENTRY_DSN) {
    return;
  }
  init({
    dsn: SENTRY_DSN,
    beforeSend: anonymizeCrash,
    // Native crashes bypass beforeSend, so what could identify someone is never
    // collected. Breadcrumbs would hold signed URLs, coordinates and tapped text.
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    enableAutoBreadcrumbTracking: false,
    enableUserInteractionBreadcrumbs: false,
    enableCaptureFailedRequests: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
  });
};

export const reportCrash = (error: unknown): void => {
  captureException(error);
};
