// Users who keep ordering and sharing through faults, and note what they were told.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { newEmail, pdfBytes, request } from '../../testing/client.js';
import { eventually } from '../../testing/eventually.js';
import { linkIn } from '../../testing/mailbox.js';

/** Null when no verdict came back. */
const once = send =>
  send().then(
    reply => (reply.status < 500 ? reply : null),
    () => null,
  );

/** As the app does: the same request again until there is an answer. */
const untilAnswered = send =>
  eventually(
    async () => (await once(send)) ?? sleep(200),
    'an answer',
    120_000,
  );

const expectStatus = (reply, ...statuses) => {
  if (!statuses.includes(reply.status)) {
    throw new Error(
      `Expected ${statuses.join(' or ')}, got ${reply.status}: ${reply.text}`,
    );
  }
  return reply.body;
};

export const createTraffic = ({ anyServer, mail }) => {
  const told = { orders: [], shares: [], walkedAway: 0, deadLinksTried: 0 };

  const tryDeadLinks = async share => {
    for (const message of mail.to(share.recipientEmail, /shared a test/)) {
      expectStatus(
        await untilAnswered(() =>
          request('POST', anyServer().at(linkIn(message))),
        ),
        410,
      );
      told.deadLinksTried++;
    }
  };

  const shareResult = async (as, order, random) => {
    const body = { recipientEmail: newEmail('recipient') };
    const headers = { 'idempotency-key': randomUUID() };
    const created = expectStatus(
      await untilAnswered(() =>
        as().post(`/orders/${order.id}/shares`, body, headers),
      ),
      201,
    );
    const share = { ...created, order, dead: false };
    told.shares.push(share);
    if (random() < 0.4) {
      await sleep(random() * 600);
      expectStatus(
        await untilAnswered(() => as().delete(`/shares/${share.id}`)),
        204,
      );
      share.dead = true;
      await tryDeadLinks(share);
    }
  };

  const postResult = (order, pdf) => {
    const event = { id: randomUUID(), at: new Date().toISOString(), pdf };
    return untilAnswered(() => anyServer().postResult(order, event)).then(
      reply => expectStatus(reply, 200),
    );
  };

  /** One purchase and what follows it. */
  const journey = async ({ user, purchase }, random) => {
    const as = () => anyServer().asUser(user.email, user.token);
    const key = randomUUID();
    const body = {
      ...purchase,
      driver: { ...purchase.driver, email: newEmail('driver') },
    };
    const reply = await (random() < 0.3 ? once : untilAnswered)(() =>
      as().pay(body, key),
    );
    if (!reply) {
      told.walkedAway++;
      return;
    }
    const order = {
      ...expectStatus(reply, 201),
      user,
      cancelled: random() < 0.2,
    };
    told.orders.push(order);
    if (order.cancelled) {
      expectStatus(
        await untilAnswered(() => as().post(`/orders/${order.id}/cancel`)),
        200,
      );
      return;
    }
    order.pdf = pdfBytes();
    await postResult(order, order.pdf);
    await shareResult(as, order, random);
    if (random() < 0.2) {
      await postResult(order, pdfBytes());
      const superseded = told.shares.findLast(share => share.order === order);
      superseded.dead = true;
      await tryDeadLinks(superseded);
    }
  };

  return { told, journey, tryDeadLinks };
};
