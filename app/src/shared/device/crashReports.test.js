// Sentry's real JavaScript runs here, down to the bytes it hands to native code.
jest.unmock('@sentry/react-native');

const PRIVATE = [
  'Sample Driver',
  'driver@example.com',
  '41.8781',
  'signature=abc',
];
const SECRETS = `${PRIVATE[0]} <${PRIVATE[1]}> at ${PRIVATE[2]},-87.6 https://api.example.com/documents/1?${PRIVATE[3]}`;

const start = dsn => {
  jest.resetModules();
  jest.doMock('@env', () => ({ SENTRY_DSN: dsn }));
  const native = {
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn(async () => true),
    fetchNativeRelease: async () => ({ id: 'app', version: '1', build: '7' }),
    fetchNativeDeviceContexts: async () => ({
      user: { email: PRIVATE[1] },
      breadcrumbs: [{ type: 'http', data: { url: SECRETS } }],
      contexts: {
        device: { model: 'iPhone14,6', name: `${PRIVATE[0]}'s iPhone` },
        os: { name: 'iOS', version: '18.1' },
      },
    }),
  };
  require('react-native').NativeModules.RNSentry = new Proxy(native, {
    get: (target, name) => target[name] ?? (() => null),
  });
  const reports = require('./crashReports');
  reports.startCrashReports();
  const Sentry = require('@sentry/react-native');
  const sent = async () => {
    await Sentry.flush();
    return native.captureEnvelope.mock.calls.map(([base64]) =>
      Buffer.from(base64, 'base64').toString(),
    );
  };
  return { ...reports, Sentry, native, sent };
};

// In a debug build Sentry asks Metro to symbolicate.
beforeAll(() => {
  global.__DEV__ = false;
});
afterEach(() => require('@sentry/react-native').close());

test('sends nothing and starts no native reporter without a DSN', async () => {
  const { reportCrash, native, sent } = start(undefined);
  reportCrash(new Error('Broken'));
  expect(await sent()).toEqual([]);
  expect(native.initNativeSdk).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  const DSN = 'https://key@sentry.invalid/1';

  test('a report says where the code failed, in which release, on what model', async () => {
    const { reportCrash, sent } = start(DSN);
    const error = new TypeError('Broken');
    error.stack =
      'TypeError: Broken\n    at payForOrder (address at /var/App.app/main.jsbundle:1:4242)';
    reportCrash(error);

    const [envelope] = await sent();
    expect(JSON.parse(envelope.split('\n')[2])).toMatchObject({
      release: 'app@1+7',
      contexts: { device: { model: 'iPhone14,6' }, os: { version: '18.1' } },
      exception: {
        values: [
          {
            type: 'TypeError',
            stacktrace: {
              frames: [
                { function: 'payForOrder', filename: 'app:///main.jsbundle' },
              ],
            },
          },
        ],
      },
    });
  });

  test.each([
    ['a message', () => new Error(SECRETS)],
    ['a message shaped like a stack', () => new Error(`x\n    at ${SECRETS}`)],
    ['a cause', () => new Error('Broken', { cause: new Error(SECRETS) })],
    ['a request', () => Object.assign(new Error('x'), { url: SECRETS })],
    ['a thrown string', () => SECRETS],
    ['a thrown object', () => ({ [PRIVATE[1]]: SECRETS })],
  ])('no name, email, place or URL leaves in %s', async (_, makeError) => {
    const { reportCrash, Sentry, sent } = start(DSN);
    Sentry.addBreadcrumb({ category: 'console', message: SECRETS });
    reportCrash(makeError());

    const envelopes = await sent();
    expect(envelopes).toHaveLength(1);
    for (const secret of [...PRIVATE, 'example.com']) {
      expect(envelopes[0]).not.toContain(secret);
    }
  });

  test('the native reporter is told to collect nothing personal', async () => {
    const { native, sent } = start(DSN);
    await sent();
    expect(native.initNativeSdk.mock.calls[0][0]).toMatchObject({
      dsn: DSN,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      enableNetworkBreadcrumbs: false,
      attachScreenshot: false,
      attachViewHierarchy: false,
    });
  });
});
