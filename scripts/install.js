// Lets `npm start` and `npm test` work in a fresh clone.
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { whenChanged } from './fingerprint.js';

// `ci` would throw away an install that only needs updating.
const install = existsSync('node_modules') ? 'install --no-save' : 'ci';

await whenChanged('node_modules/.installed', ['package-lock.json'], () =>
  // No dependency needs its install script, and the build is a step of its own.
  execSync(`npm ${install} --include=dev --ignore-scripts --loglevel=error`, {
    stdio: 'inherit',
  }),
);
