import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// Resolving our own name finds the root from the source and from the bundle alike.
const root = dirname(
  createRequire(import.meta.url).resolve('drug-test-ordering/package.json'),
);

export const packagePath = (relativePath: string): string =>
  join(root, relativePath);
