import { inspect } from './support/inspect';
import { expect, test } from './support/test';

test('the console asks for its token, moves an order to its result and moves the clock', async ({
  page,
  product,
  user,
}) => {
  const order = await user.order();
  const press = (name, within = page) =>
    within.getByRole('button', { name }).click();
  await page.goto(`${product.url}/sandbox#wrong`);
  await expect(page.getByRole('alert')).toHaveText('That token is not right.');
  await page.getByLabel('Admin token').fill(product.settings.ADMIN_TOKEN);
  await press('Open the console');

  const row = page.getByRole('listitem').filter({ hasText: order.number });
  await press('Mark collected', row);
  await press('Mark at the lab', row);
  await row.getByRole('combobox').selectOption('refused');
  await press('Post the result', row);
  await expect(row).toContainText('result ready');
  expect((await user.get(`/orders/${order.id}/result`)).body.outcome).toBe(
    'refused',
  );
  await inspect(page, 'page-console-orders');

  const before = await product.advanceClock(0);
  await press('+16 minutes');
  await expect
    .poll(async () => (await product.advanceClock(0)) - before)
    .toBeGreaterThanOrEqual(16 * 60_000);
});
