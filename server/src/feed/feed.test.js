import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inParallel, ok, pdfBytes, request } from '../../../testing/client.js';
import { withDatabase } from '../../../testing/database.js';
import { useProduct } from '../../../testing/useProduct.js';

const product = useProduct();

const hoursAgo = hours =>
  new Date(Math.floor(Date.now() / 1000 - hours * 3600) * 1000).toISOString();

const resultOf = async (user, order) => {
  const result = ok(await user.get(`/orders/${order.id}/result`));
  return { ...result, pdf: (await request('GET', result.url)).bytes };
};

test('events in any order, repeated or skipped, only move the status forward', async () => {
  const user = await product.signIn();
  const times = {
    collected: hoursAgo(3),
    at_lab: hoursAgo(2),
    result_ready: hoursAgo(1),
  };
  const stages = Object.keys(times);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...stages), { minLength: 1, maxLength: 5 }),
      async arrivals => {
        const order = await user.order();
        for (const [index, status] of arrivals.entries()) {
          const event = { id: status, at: times[status] };
          const reply = await (status === 'result_ready'
            ? product.postResult(order, event)
            : product.postEvent(order, status, event));
          expect(ok(reply).duplicate).toBe(arrivals.indexOf(status) < index);

          const seen = stages.filter(stage =>
            arrivals.slice(0, index + 1).includes(stage),
          );
          const now = ok(await user.get(`/orders/${order.id}`));
          expect(now.status).toBe(seen.at(-1));
          expect(now.events.slice(2)).toEqual(
            seen.map(stage => ({ status: stage, at: times[stage] })),
          );
        }
      },
    ),
    { seed: 40, numRuns: 15 },
  );
});

test('a result is served byte for byte up to 10 MB, and its mail holds no outcome', async () => {
  const user = await product.signIn();
  const order = await user.order();
  expect((await user.get(`/orders/${order.id}/result`)).status).toBe(409);

  const pdf = Buffer.concat(
    [pdfBytes(), randomBytes(10 * 2 ** 20)],
    10 * 2 ** 20,
  );
  expect(
    (
      await product.postResult(order, {
        pdf: Buffer.concat([pdf, Buffer.of(0)]),
      })
    ).status,
  ).toBe(413);
  ok(
    await product.postResult(order, {
      pdf,
      outcome: 'positive',
      detail: 'Verified by the MRO',
    }),
  );

  const result = await resultOf(user, order);
  expect(result.pdf.equals(pdf)).toBe(true);
  expect([result.outcome, result.detail, result.corrected]).toEqual([
    'positive',
    'Verified by the MRO',
    false,
  ]);
  expect(
    (await product.mail.next(user.email, /result is ready/)).raw,
  ).not.toMatch(/positive|Verified/i);
});

test('a bad event names its field and changes nothing, so its id can be sent again', async () => {
  const user = await product.signIn();
  const order = await user.order();
  const withDocument = documentBase64 => ({
    result: { outcome: 'negative', documentBase64 },
  });
  const good = pdfBytes().toString('base64');
  for (const [field, status, more] of [
    ['status', 'cancelled', {}],
    ['at', 'collected', { at: '2027-01-06T10:00:00' }],
    ['at', 'collected', { at: hoursAgo(-48) }],
    ['result', 'result_ready', {}],
    ['result', 'collected', withDocument(good)],
    ['result.documentBase64', 'result_ready', withDocument(btoa('<html>'))],
    ['result.documentBase64', 'result_ready', withDocument(`${good}!`)],
    [
      'result.documentBase64',
      'result_ready',
      withDocument(btoa('%PDF-1.') + good),
    ],
  ]) {
    const reply = await product.postEvent(order, status, {
      id: 'one',
      ...more,
    });
    expect([reply.status, Object.keys(reply.body.fields)]).toEqual([
      400,
      [field],
    ]);
  }
  expect(
    (await product.postEvent({ number: 'DT-NONE' }, 'collected')).status,
  ).toBe(404);
  expect(ok(await user.get(`/orders/${order.id}`)).status).toBe(
    'passport_ready',
  );

  const folded = withDocument(good.replace(/.{16}/g, '$&\r\n'));
  const reply = await product.postEvent(
    { number: order.number.toLowerCase() },
    'result_ready',
    { id: 'one', ...folded },
  );
  expect(reply.body).toEqual({ duplicate: false });
});

test('the latest report wins in any order of arrival, and every version is kept', async () => {
  const user = await product.signIn();
  const order = await user.order();
  const first = { outcome: 'positive', pdf: pdfBytes(), at: hoursAgo(5) };
  const correction = { outcome: 'negative', pdf: pdfBytes(), at: hoursAgo(3) };
  const late = { outcome: 'other', pdf: pdfBytes(), at: hoursAgo(2) };

  await inParallel(3, () => product.postResult(order, first));
  const staleUrl = (await resultOf(user, order)).url;
  for (const report of [
    correction,
    first,
    { ...correction, at: hoursAgo(1) },
    late,
    late,
  ]) {
    ok(await product.postResult(order, report));
    expect(await resultOf(user, order)).toMatchObject({
      outcome: 'negative',
      pdf: correction.pdf,
      reportedAt: correction.at,
      corrected: true,
    });
  }
  expect((await request('GET', staleUrl)).status).toBe(410);
  await product.mail.next(user.email, /corrected/);

  const kept = await withDatabase(product, query =>
    query(
      'select outcome from results where order_id = $1 order by reported_at',
      [order.id],
    ),
  );
  expect(kept.map(row => row.outcome)).toEqual([
    'positive',
    'negative',
    'other',
  ]);
  expect(product.mail.to(user.email, /result/)).toHaveLength(2);
});

test('a result can be corrected back to an earlier one', async () => {
  const user = await product.signIn();
  const order = await user.order();
  const pdf = pdfBytes();
  await product.postResult(order, { pdf, at: hoursAgo(3) });
  await product.postResult(order, { outcome: 'positive', at: hoursAgo(2) });
  await product.postResult(order, { pdf, at: hoursAgo(1) });
  expect(await resultOf(user, order)).toMatchObject({
    outcome: 'negative',
    pdf,
  });
});

test('a puller that follows the cursor sees every new order once, and again when it is cancelled', async () => {
  let cursor = '0';
  const pull = async () => {
    const page = ok(await product.feed.get(`/feed/orders?cursor=${cursor}`));
    cursor = page.nextCursor;
    return page.hasMore ? [...page.orders, ...(await pull())] : page.orders;
  };
  await pull();

  const users = await inParallel(4, () => product.signIn());
  const purchases = await inParallel(4, index => users[index].purchase());
  let placed;
  const placing = inParallel(40, index =>
    users[index % 4].pay(purchases[index % 4]),
  ).then(replies => (placed = replies.map(reply => reply.body)));
  const pulled = [];
  while (!placed) {
    pulled.push(...(await pull()));
  }
  await placing;
  pulled.push(...(await pull()));
  expect(pulled.map(order => order.number).sort()).toEqual(
    placed.map(order => order.number).sort(),
  );
  expect(pulled[0]).not.toHaveProperty('card');

  await users[0].post(`/orders/${placed[0].id}/cancel`);
  expect(await pull()).toMatchObject([
    { number: placed[0].number, status: 'cancelled' },
  ]);
});
