import { describe, expect, it } from 'vitest';
import { ok } from '../../../testing/client.js';
import { useProduct } from '../../../testing/useProduct.js';
import { SITES_CSV, listOf } from './fixtures/lists.js';

const product = useProduct();

const upload = file =>
  product.admin.post('/admin/sites', file, { 'content-type': 'text/csv' });
const idsNear = async (user, zip = '75201') =>
  ok(await user.get(`/sites?zip=${zip}`)).sites.map(site => site.id);
const listNamed = (prefix, length) =>
  listOf(Array.from({ length }, (_, at) => ({ id: `${prefix}${at}` })));

describe('importing a site list', () => {
  it('replaces the samples, even those being added, and orders keep their site', async () => {
    const user = await product.signIn();
    const order = await user.order();
    const zips = ['10001', '30303', '60601', '80202', '94103', '98101'];

    const [reply] = await Promise.all([
      upload(SITES_CSV),
      ...zips.map(zip => idsNear(user, zip)),
    ]);

    expect(reply.body).toEqual({ imported: 6, skipped: [], warnings: [] });
    expect(await idsNear(user)).toEqual(['S-100', 'S-101', 'S-102', 'S-103']);
    for (const zip of zips) {
      expect(await idsNear(user, zip)).toEqual([]);
    }
    expect(order.site.sample).toBe(true);
    expect(ok(await user.get(`/orders/${order.id}`)).site).toEqual(order.site);
  });

  it('stores text as text, and reports rows', async () => {
    const user = await product.signIn();
    const name = `Clínica "Muestra" \\ '); {a,b} 王 🚚`;
    const reply = await upload(
      listOf([{ name, hours: 'M-F 8-5' }, { zip: '' }]),
    );

    expect(reply.body).toEqual({
      imported: 1,
      skipped: [{ row: 3, reason: 'The ZIP is missing.' }],
      warnings: [{ row: 2, reason: expect.stringContaining('am or pm') }],
    });
    expect(ok(await user.get('/sites?zip=75201')).sites).toEqual([
      {
        id: 'S-1',
        name,
        address: '1 Example St, Dallas, TX 75201',
        zip: '75201',
        lat: 32.7876,
        lng: -96.7994,
        phone: '214-555-0100',
        hours: null,
        timezone: 'America/Chicago',
        services: ['drug', 'breath_alcohol'],
        sample: false,
      },
    ]);
  });

  it.each([
    ['empty', () => '', 400, /empty/],
    ['not UTF-8', () => Buffer.from(SITES_CSV, 'latin1'), 400, /UTF-8/],
    ['too long', () => listNamed('L', 50_001), 400, /50,000 rows/],
  ])('changes nothing when the file is %s', async (_, file, status, cause) => {
    const user = await product.signIn();
    ok(await upload(listNamed('kept', 1)));
    const reply = await upload(file());
    expect([reply.status, reply.body.message]).toEqual([
      status,
      expect.stringMatching(cause),
    ]);
    expect(await idsNear(user)).toEqual(['kept0']);
  });

  it('shows searches one whole list while imports race', async () => {
    const user = await product.signIn();
    // Each list ends with its only site in Boston, so a part of one would show.
    const boston = { zip: '02110', latitude: 42.3576, longitude: -71.0514 };
    const listFor = prefix =>
      listOf([
        ...Array.from({ length: 1500 }, (_, at) => ({ id: `${prefix}${at}` })),
        { ...boston, id: prefix },
      ]);
    ok(await upload(listFor('a')));

    let running = true;
    const replies = Promise.all(
      ['b', 'c', 'd'].map(listFor).map(upload),
    ).finally(() => {
      running = false;
    });
    let searches = 0;
    for (; running; searches++) {
      expect(await idsNear(user, '02110')).toHaveLength(1);
    }

    expect((await replies).map(reply => ok(reply).imported)).toEqual([
      1501, 1501, 1501,
    ]);
    expect(searches).toBeGreaterThan(3);
    const [winner] = await idsNear(user, '02110');
    expect(winner).toMatch(/^[bcd]$/);
    expect(new Set((await idsNear(user)).map(id => id[0]))).toEqual(
      new Set(winner),
    );
  });
});
