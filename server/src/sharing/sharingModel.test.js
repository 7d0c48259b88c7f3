import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  DAY,
  HOUR,
  MINUTE,
  ok,
  pdfBytes,
  request,
} from '../../../testing/client.js';
import { useProduct } from '../../../testing/useProduct.js';

const product = useProduct();

// The model knows the rules and nothing of the code. Its clock moves in steps
// that either hit a boundary exactly or stay minutes clear of it.
const isLive = (model, share) =>
  !model.deleted &&
  !share.revoked &&
  share.pdf === model.pdf &&
  model.now < share.createdAt + 7 * DAY;

const seen = { served: 0, refused: 0 };

const expectBytesOnlyIf = (allowed, reply, share) => {
  expect(reply.status).toBe(allowed ? 200 : 410);
  expect(reply.bytes.equals(share.pdf)).toBe(allowed);
  seen[allowed ? 'served' : 'refused']++;
};

const open = async (model, share) => {
  const live = isLive(model, share);
  expect((await request('GET', share.link)).status).toBe(live ? 200 : 410);
  const pressed = await request('POST', share.link);
  expect(pressed.status).toBe(live ? 303 : 410);
  if (live) {
    share.opens++;
    model.urls.push({
      share,
      url: pressed.headers.location,
      signedAt: model.now,
    });
  }
};

const command = (name, check, run) => ({ check, run, toString: () => name });
const pick = (model, index) => model.shares[index % model.shares.length];
const hasAccount = model => !model.deleted;
const hasShares = model => model.shares.length > 0;

const share = fc.constant(
  command('share', hasAccount, async (model, { user, order }) => {
    const { id, link } = await user.share(order);
    model.shares.push({
      id,
      link,
      pdf: model.pdf,
      createdAt: model.now,
      opens: 0,
    });
    await open(model, model.shares.at(-1));
  }),
);
const reopen = fc
  .nat(9)
  .map(index =>
    command(`open ${index}`, hasShares, model =>
      open(model, pick(model, index)),
    ),
  );
const revoke = fc.nat(9).map(index =>
  command(
    `revoke ${index}`,
    model => hasAccount(model) && hasShares(model),
    async (model, { user }) => {
      ok(await user.delete(`/shares/${pick(model, index).id}`));
      pick(model, index).revoked = true;
    },
  ),
);
const correct = fc.constant(
  command('correct', hasShares, async (model, { order }) => {
    model.pdf = pdfBytes();
    ok(await product.postResult(order, { pdf: model.pdf }));
  }),
);
const deleteAccount = fc.constant(
  command(
    'delete',
    model => hasAccount(model) && model.shares.length > 1,
    async (model, { user }) => {
      ok(await user.delete('/me'));
      model.deleted = true;
    },
  ),
);
const wait = fc
  .constantFrom(
    5 * MINUTE,
    15 * MINUTE,
    HOUR,
    3 * DAY,
    4 * DAY,
    7 * DAY - 5 * MINUTE,
  )
  .map(seconds =>
    command(
      `wait ${seconds}`,
      model => model.now < 60 * DAY,
      async model => {
        await product.advanceClock(seconds);
        model.now += seconds;
      },
    ),
  );

/** After every step, every URL ever handed out and the sender's list must agree with the model. */
const checked = step => ({
  ...step,
  run: async (model, real) => {
    await step.run(model, real);
    for (const handed of model.urls) {
      const allowed =
        isLive(model, handed.share) &&
        model.now < handed.signedAt + 15 * MINUTE;
      expectBytesOnlyIf(
        allowed,
        await request('GET', handed.url),
        handed.share,
      );
    }
    if (!model.deleted) {
      const { shares } = await real.user.shares(real.order);
      expect(
        shares
          .reverse()
          .map(each => [each.id, each.state === 'active', each.openCount]),
      ).toEqual(
        model.shares.map(each => [each.id, isLive(model, each), each.opens]),
      );
    }
  },
});

test(
  'no sequence gets bytes from a dead share or a refusal from a live one',
  { timeout: 240_000 },
  async () => {
    const steps = [
      share,
      share,
      share,
      reopen,
      reopen,
      reopen,
      revoke,
      correct,
      deleteAccount,
      wait,
      wait,
    ].map(step => step.map(checked));
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.oneof(...steps), { minLength: 8, maxLength: 18 }),
        commands =>
          fc.asyncModelRun(async () => {
            const user = await product.signIn();
            const order = await user.orderWithResult();
            return {
              model: { now: 0, pdf: order.pdf, shares: [], urls: [] },
              real: { user, order },
            };
          }, commands),
      ),
      { seed: 168, numRuns: 20 },
    );
    expect(Math.min(seen.served, seen.refused)).toBeGreaterThan(50);
  },
);
