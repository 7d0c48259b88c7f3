import { orderSteps } from './orderProgress';

const steps = (status, kind, reached) =>
  orderSteps({
    status,
    kind,
    events: reached.map(each => ({ status: each, at: `time of ${each}` })),
  }).map(step => [step.status, step.state, step.at]);

test('a skipped stage is done but has no time', () => {
  expect(
    steps('at_lab', 'drug', ['ordered', 'passport_ready', 'at_lab']),
  ).toEqual([
    ['ordered', 'done', 'time of ordered'],
    ['passport_ready', 'done', 'time of passport_ready'],
    ['collected', 'done', undefined],
    ['at_lab', 'done', 'time of at_lab'],
    ['result_ready', 'upcoming', undefined],
  ]);
});

test.each(['ordered', 'result_ready'])(
  'a breath test at %s needs no lab',
  status => {
    expect(steps(status, 'breath_alcohol', ['ordered'])[3]).toEqual([
      'at_lab',
      'notNeeded',
      undefined,
    ]);
  },
);

test('a cancelled order shows no stage that will never come', () => {
  expect(steps('cancelled', 'drug', ['ordered', 'cancelled'])).toEqual([
    ['ordered', 'done', 'time of ordered'],
    ['cancelled', 'done', 'time of cancelled'],
  ]);
});
