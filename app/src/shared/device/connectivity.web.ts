// In Chromium, NetInfo watches the kind of connection and can miss its loss.
export const watchConnectivity = (
  listener: (online: boolean) => void,
): (() => void) => {
  const report = () => listener(navigator.onLine);
  const watching = new AbortController();
  window.addEventListener('online', report, { signal: watching.signal });
  window.addEventListener('offline', report, { signal: watching.signal });
  report();
  return () => watching.abort();
};
