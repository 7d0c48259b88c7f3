import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { createClient, inParallel, request } from '../../testing/client.js';
import { eventually } from '../../testing/eventually.js';
import { LIVE_URL, startLiveProduct } from '../../testing/liveProduct.js';
import { linkIn } from '../../testing/mailbox.js';
import { startCluster } from '../../testing/postgres.js';
import { freePort, queryPostgres } from '../../testing/product.js';
import { seededRandom } from '../../testing/seededRandom.js';
import { startServerProcess } from '../../testing/serverProcess.js';
import { createTraffic } from './faultTraffic.js';

const KILLS = Number(process.env.FAULT_KILLS ?? 6);
const SEED = Number(process.env.FAULT_SEED ?? 1);

/** Two live processes on a cluster of their own, which the run is free to crash. */
const startSystem = async () => {
  const cluster = await startCluster();
  const product = await startLiveProduct({
    env: {
      DATABASE_URL: cluster.url,
      MAIL_RETRY_SECONDS: '1',
      LOG_LEVEL: 'warn',
    },
  });
  const accounts = await inParallel(4, async () => {
    const user = await product.signIn();
    return { user, purchase: await user.purchase() };
  });
  const otherSettings = { ...product.settings, PORT: await freePort() };
  const processes = [
    product.process(),
    await startServerProcess(otherSettings, { live: true }),
  ];
  onTestFinished(async () => {
    await Promise.all(processes.map(each => each.stop('SIGKILL')));
    await product.stop();
    cluster.remove();
  });
  return {
    cluster,
    product,
    accounts,
    processes,
    servers: processes.map(({ url }) => ({
      ...createClient(url, product.mail),
      at: link => link.replace(LIVE_URL, url),
    })),
    kill: async index => {
      expect(processes[index].isRunning(), processes[index].output()).toBe(
        true,
      );
      await processes[index].stop('SIGKILL');
      processes[index] = await startServerProcess(
        [product.settings, otherSettings][index],
        { live: true },
      );
    },
  };
};

const causeFaults = async ({ cluster, product, kill }, random) => {
  const counts = {
    kills: KILLS,
    databaseCrashes: 0,
    smtpOutages: 0,
    gatewayFaults: 0,
  };
  product.processor.intercept = async (_method, perform) => {
    const luck = random();
    // Slow enough that kills land between a charge and its order.
    const answer = luck < 0.04 ? null : await sleep(40, perform());
    if (luck < 0.12) {
      counts.gatewayFaults++;
      throw new Error('The request or its reply is lost.');
    }
    return answer;
  };
  for (let round = 0; round < KILLS; round++) {
    await sleep(300 + random() * 1200);
    await kill(Math.floor(random() * 2));
    if (round % 5 === 1) {
      cluster.crash();
      await sleep(random() * 1000);
      cluster.start();
      counts.databaseCrashes++;
    } else if (round % 5 === 3) {
      await product.mail.stop();
      await sleep(500 + random() * 2000);
      await product.mail.resume();
      counts.smtpOutages++;
    }
  }
  product.processor.intercept = (_method, perform) => perform();
  return counts;
};

const UNFINISHED_WORK = `
  select id from payments where state in ('pending', 'refunding')
  union all select id from shares where delivery = 'sending'
  union all select id from orders left join passports on order_id = id
    where status <> 'cancelled' and emailed_at is null and email_failed is not true`;

test(
  'money, orders, passports and links stay right through kills and outages',
  { timeout: 240_000 + KILLS * 15_000 },
  async () => {
    const system = await startSystem();
    const { cluster, product, servers } = system;
    const query = text => queryPostgres(cluster.url, text);
    const balancer = seededRandom(SEED);
    const { told, journey, tryDeadLinks } = createTraffic({
      anyServer: () => servers[Math.floor(balancer() * 2)],
      mail: product.mail,
    });

    let faults;
    await Promise.all([
      causeFaults(system, seededRandom(SEED + 1)).then(
        counts => (faults = counts),
      ),
      ...system.accounts.map(async (account, index) => {
        const random = seededRandom(SEED + 2 + index);
        // Bounded below an account's 500 shares a day.
        for (let journeys = 0; !faults && journeys < 480; journeys++) {
          await journey(account, random);
          await sleep(random() * 800);
        }
      }),
    ]);
    const quietFrom = performance.now();
    await eventually(
      async () => (await query(UNFINISHED_WORK)).length === 0 || sleep(250),
      'all work to finish',
      120_000,
    );
    const secondsToSettle = Math.round((performance.now() - quietFrom) / 1000);

    const orders = await query(
      'select o.id, status, driver, charge_id, o.price_cents from orders o join payments p on p.id = payment_id',
    );
    const standing = orders.filter(order => order.status !== 'cancelled');
    const charges = product.processor.taken();
    const kept = charges.filter(charge => charge.status === 'succeeded');
    expect(kept.map(charge => [charge.id, charge.amountCents]).sort()).toEqual(
      standing.map(order => [order.charge_id, order.price_cents]).sort(),
    );
    // Each journey names its own driver, so a repeat would be a double purchase.
    expect(new Set(orders.map(order => order.driver.email)).size).toBe(
      orders.length,
    );
    const statusById = new Map(orders.map(order => [order.id, order.status]));
    expect(told.orders.map(order => statusById.get(order.id))).toEqual(
      told.orders.map(order =>
        order.cancelled ? 'cancelled' : 'result_ready',
      ),
    );
    expect(
      await query(
        "select id from orders where status <> 'cancelled' except select order_id from passports",
      ),
    ).toEqual([]);

    const deliveryById = new Map(
      (await query('select id, delivery from shares')).map(share => [
        share.id,
        share.delivery,
      ]),
    );
    expect([...deliveryById.keys()].sort()).toEqual(
      told.shares.map(share => share.id).sort(),
    );
    let liveLinksOpened = 0;
    for (const share of told.shares) {
      const messages = product.mail.to(share.recipientEmail, /shared a test/);
      expect([
        messages.length > 0 ? 'sent' : 'failed',
        'unconfirmed',
      ]).toContain(deliveryById.get(share.id));
      if (share.dead) {
        await tryDeadLinks(share);
        continue;
      }
      for (const message of messages) {
        const pressed = await request('POST', servers[0].at(linkIn(message)));
        expect(
          (await request('GET', servers[1].at(pressed.headers.location))).bytes,
        ).toEqual(share.order.pdf);
        liveLinksOpened++;
      }
    }

    const { walkedAway, deadLinksTried } = told;
    const tally = {
      ...faults,
      orders: orders.length,
      charges: charges.length,
      refunds: charges.length - kept.length,
      shares: told.shares.length,
      liveLinksOpened,
      deadLinksTried,
    };
    console.log(
      JSON.stringify({ seed: SEED, ...tally, walkedAway, secondsToSettle }),
    );
    expect(Object.keys(tally).filter(name => tally[name] === 0)).toEqual([]);
    expect(system.processes.map(each => each.isRunning())).toEqual([
      true,
      true,
    ]);
  },
);
