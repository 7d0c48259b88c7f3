import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();

test.each([
  ['app/src/screens/A.ts', '../widgets/orders/B', true],
  ['app/src/features/orders/A.ts', '../../shared/theme', true],
  ['app/src/features/orders/A.ts', '@drug-test-ordering/contract', true],
  ['app/src/shared/ui/A.ts', '../../features/orders/B', false],
  ['app/src/features/orders/A.ts', '../../widgets/orders/B', false],
  ['app/src/widgets/orders/A.ts', '../../screens/B', false],
  ['app/src/screens/A.ts', '../app/App', false],
  ['app/src/app/A.ts', '../../../server/src/B', false],
  ['server/src/orders/A.ts', '../../../app/src/shared/theme', false],
  ['contract/src/A.ts', '../../server/src/B', false],
])('%s importing %s is allowed: %s', async (filePath, path, allowed) => {
  const [{ messages }] = await eslint.lintText(
    `export { b } from '${path}';\n`,
    { filePath },
  );
  expect(messages.map(message => message.ruleId)).toEqual(
    allowed ? [] : ['no-restricted-imports'],
  );
});
