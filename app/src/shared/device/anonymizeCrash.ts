import type { ErrorEvent, Exception } from '@sentry/react-native';

const pick = <Source extends object, Key extends keyof Source>(
  source: Source | undefined,
  ...keys: Key[]
) =>
  Object.fromEntries(keys.map(key => [key, source?.[key]])) as Pick<
    Source,
    Key
  >;

// A message may quote anything, and no pattern can tell a name from other words.
const anonymizeException = ({
  type,
  mechanism,
  stacktrace,
}: Exception): Exception => ({
  type,
  value: 'Message withheld',
  mechanism: mechanism && pick(mechanism, 'type', 'handled'),
  stacktrace: {
    // A stack is parsed from text that starts with the message, so a line of
    // the message can pass for a frame. Only the app's bundle is believed.
    frames: stacktrace?.frames
      ?.filter(({ filename }) =>
        /^app:\/\/\/[\w.]+bundle$/.test(filename ?? ''),
      )
      .map(frame =>
        pick(frame, 'filename', 'function', 'lineno', 'colno', 'in_app'),
      ),
  },
});

/** Keeps only what is listed here: where the code failed, in which release, on what model. */
export const anonymizeCrash = (event: ErrorEvent): ErrorEvent => ({
  ...pick(event, 'type', 'event_id', 'timestamp', 'level', 'platform', 'sdk'),
  ...pick(event, 'release', 'dist', 'environment', 'debug_meta'),
  exception: { values: event.exception?.values?.map(anonymizeException) },
  contexts: {
    os: pick(event.contexts?.os, 'name', 'version'),
    device: pick(event.contexts?.device, 'family', 'model'),
  },
});
