import { expect, test } from './support/test';

test('check 10: the stepper follows the feed, and the result opens', async ({
  app,
  product,
  user,
}) => {
  const order = await user.order();
  await app.launchAs(user);
  await app.openOrder();
  await expect(app.button('Result')).toHaveCount(0);
  for (const [index, status] of [
    'collected',
    'at_lab',
    'result_ready',
  ].entries()) {
    const stage = app.items('Progress').nth(index + 2);
    await expect(stage).toContainText('Not yet');
    await product.advance(order, status, 'negative');
    await expect(stage).toContainText(/\d{4}.*\d:\d\d\s[AP]M/);
  }

  await app.press('Result');
  await app.sees('Negative');
  await app.press('Open PDF');
  await app.seesPdf('Result document');

  await expect.poll(app.stored).toContain('result_ready');
  expect(await app.stored()).not.toMatch(/negative|http:/i);
});

test('cancelling refunds in full and forgets the saved passport', async ({
  app,
  context,
  user,
}) => {
  await user.order();
  await app.launchAs(user);
  await app.openOrder();
  await app.press('Passport');
  await app.sees(/^Saved on this phone/);
  expect(await app.stored()).toContain('"bytes"');
  await app.back();

  await app.press('Cancel order');
  await app.confirm('Cancel order');
  await app.sees('Refunded');
  await expect(app.button('Passport')).toHaveCount(0);
  expect(await user.charges()).toMatchObject([{ refunded: true }]);
  expect(await app.stored()).not.toContain('"bytes"');

  await context.setOffline(true);
  await app.back();
  await expect(app.orderRows()).toHaveText([/Cancelled/]);
  await expect(app.button(/^Saved passport/)).toHaveCount(0);
});

test('a cancellation that loses the race with collection says so', async ({
  app,
  product,
  user,
}) => {
  const order = await user.order();
  await app.launchAs(user);
  await app.openOrder();
  await app.press('Cancel order');
  await product.advance(order, 'collected');
  await app.confirm('Cancel order');
  await app.sees(/already collected/);
  expect(await user.charges()).toMatchObject([{ refunded: false }]);
});

test('My orders pages, searches and filters on the server', async ({
  app,
  product,
  user,
}) => {
  const oldest = await user.order({ driver: { fullName: 'José Oldest' } });
  await product.advance(oldest, 'collected');
  const purchase = await user.purchase();
  for (let count = 0; count < 31; count++) {
    await user.pay(purchase);
  }
  const searches = [];
  app.page.on('request', request =>
    searches.push(new URL(request.url()).searchParams.get('q')),
  );
  await app.launchAs(user);
  await expect(app.orderRows().first()).toContainText('Sam Sample');
  await expect(app.text('José Oldest')).toHaveCount(0);

  const release = await app.hold('GET', /^\/orders$/);
  await app.field('Search by driver').pressSequentially('jose old');
  await expect.poll(() => searches).toContain('jose old');
  await expect(app.orderRows().first()).toContainText('Sam Sample');
  release();
  await expect(app.orderRows()).toHaveText([/José Oldest/]);
  expect(searches.filter(Boolean).length).toBeLessThan(4);

  await app.option('Passport ready').click();
  await app.sees('No matching orders');
  await app.press('Show all orders');
  await app.option('Collected').click();
  await expect(app.orderRows()).toHaveText([/José Oldest/]);

  await app.option('All').click();
  await expect(async () => {
    await app.orderRows().last().scrollIntoViewIfNeeded();
    await expect(app.orderRows().last()).toContainText('José Oldest', {
      timeout: 300,
    });
  }).toPass();
});
