// The phone app's settings, read one way for Babel, Gradle and Xcode: app/.env,
// overridden by the environment. As a command it prints one setting:
//   node readSettings.js NAME [--release]
const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { parse } = require('dotenv');

const SETTINGS_FILE = join(__dirname, '.env');
const NAMES = Object.keys(parse(readFileSync(`${SETTINGS_FILE}.example`)));

const readSettings = () => {
  const saved = existsSync(SETTINGS_FILE)
    ? parse(readFileSync(SETTINGS_FILE))
    : {};
  return Object.fromEntries(
    NAMES.map(name => [name, process.env[name] || saved[name] || '']),
  );
};

module.exports = { SETTINGS_FILE, readSettings };

if (require.main === module) {
  const [name, flag] = process.argv.slice(2);
  const settings = readSettings();
  if (flag === '--release' && !/^https:\/\/\S+$/.test(settings.API_URL)) {
    console.error(
      'error: A release build needs an https:// address in API_URL (app/.env).',
    );
    process.exit(1);
  }
  process.stdout.write(settings[name]);
}
