import { expect, it } from 'vitest';
import { ORDER } from './fixtures/orders';
import { readPdf } from './fixtures/readPdf';
import { renderSampleResult } from './renderSampleResult';

it.each([
  ['negative', 'Negative'],
  ['refused', 'Refusal to test'],
])('a %s sample result says that it is not real', async (outcome, words) => {
  const reportedAt = new Date('2027-01-09T02:00:00Z');
  const { pages, text } = await readPdf(
    await renderSampleResult(ORDER, outcome, reportedAt),
  );
  expect(pages).toBe(1);
  expect(text).toContain(
    `SAMPLE. Not a real test result. Sample outcome ${words} Order DT-7K3M-9QX2 Reported Jan 8, 2027 Driver Sam Sample`,
  );
});
