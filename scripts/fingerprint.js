import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

const filesUnder = path =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap(name => filesUnder(join(path, name)))
    : [path];

/** Runs `make` unless the stamp shows that it already ran on these same inputs. */
export const whenChanged = async (stampFile, inputs, make) => {
  const hash = createHash('sha256');
  for (const file of inputs
    .flatMap(filesUnder)
    .filter(name => !name.includes('.test.'))) {
    hash.update(file).update(readFileSync(file));
  }
  const fingerprint = hash.digest('hex');
  if (
    !existsSync(stampFile) ||
    readFileSync(stampFile, 'utf8') !== fingerprint
  ) {
    await make();
    writeFileSync(stampFile, fingerprint);
  }
};
