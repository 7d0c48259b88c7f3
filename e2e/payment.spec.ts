import { newEmail } from '../testing/client.js';
import { expect, test } from './support/test';

const ORDERS = /^\/orders$/;

const expectBought = async (user, count) => {
  expect((await user.get('/orders')).body.orders).toHaveLength(count);
  expect(await user.charges()).toHaveLength(count);
};

const reachPay = async ({ app, product, user }, behavior, choices) => {
  await product.addCard(user.email, behavior);
  await app.launchAs(user);
  await app.reachReview(choices);
  await expect(app.payButton()).toBeEnabled();
};

const addCardOnBillingPage = async (app, name) => {
  await app.press('Add card');
  const billing = app.page.frameLocator('iframe');
  await billing.getByRole('button', { name: `Add ${name}` }).click();
  await expect(
    billing.getByRole('button', { name: `Remove ${name}` }),
  ).toBeVisible();
  // The second tap lands on Pay.
  await app.button('Done').dblclick({ delay: 40 });
};

test('check 6: a card added on the billing page is there on return', async ({
  app,
  user,
}) => {
  await app.launchAs(user);
  await app.reachReview();
  await app.sees('No saved card');
  await addCardOnBillingPage(app, 'Visa 4242');
  await expect(app.option('Visa •••• 4242')).toBeChecked();
  await expect(app.payButton()).toBeEnabled();
});

test('check 7: paying makes one order, mails the passport and opens it', async ({
  app,
  product,
  user,
}) => {
  const email = newEmail('driver');
  await reachPay({ app, product, user }, 'succeeds', {
    driver: { "Driver's email": email },
  });
  // The passport takes milliseconds, so the first poll is held to see the order before it.
  const release = await app.hold('GET', /^\/orders\/[^/]+$/);

  await app.payButton().evaluate(button => [button.click(), button.click()]);
  await app.sees('Paid. Your passport will be ready in a moment.');
  await expect(app.button('Passport')).toBeDisabled();
  release();
  await expect(app.items('Progress').nth(1)).toContainText(
    /Passport ready.*[AP]M/,
  );

  const [order] = (await user.get('/orders')).body.orders;
  expect(order.driver).toEqual({
    fullName: "Zoë O'Sample",
    dateOfBirth: '1985-03-07',
    licenseState: 'TX',
    licenseNumber: '00481516',
    email,
  });
  const mail = await product.mail.next(email, /passport/);
  expect(mail.attachments[0].filename).toContain(order.number);
  await app.press('Passport');
  await app.seesPdf('Passport document');
  await expectBought(user, 1);

  await app.back();
  await app.back();
  await expect(app.orderRows()).toHaveText([/Zoë O'Sample.*Passport ready/]);
});

test('check 8: a declined card makes no order, and another card then pays', async ({
  app,
  product,
  user,
}) => {
  await reachPay({ app, product, user }, 'declines');
  await app.payButton().click();
  await app.sees('Card declined – try another card.');
  await expectBought(user, 0);

  await addCardOnBillingPage(app, 'Mastercard 4444');
  await expect(app.option('Mastercard •••• 4444')).toBeChecked();
  await app.payButton().click();
  await app.sees(/^Order \S+$/);
  await expectBought(user, 1);
});

test("the processor's lost reply is retried unasked and charges once", async ({
  app,
  product,
  user,
}) => {
  await reachPay({ app, product, user }, 'loses_reply');
  await app.payButton().click();
  await app.sees(/^Order \S+$/);
  await expectBought(user, 1);
});

test('while replies are lost nothing can be edited, and checking again charges once', async ({
  app,
  product,
  user,
}) => {
  await reachPay({ app, product, user });
  const reconnect = await app.loseReplies('POST', ORDERS);
  await app.payButton().click();
  await app.press('Change driver');
  await app.press('Close this order');
  await app.sees('Confirming your payment');
  await expect(app.button(/Back|Change|Pay/)).toHaveCount(0);

  await reconnect();
  await app.press('Check again');
  await app.sees(/^Order \S+$/);
  await expectBought(user, 1);
});

test('an unconfirmed payment can be waited out on My orders', async ({
  app,
  product,
  user,
}) => {
  await reachPay({ app, product, user });
  await app.loseReplies('POST', ORDERS);
  const reconnect = await app.loseReplies('GET', /^\/payments\//);
  await app.payButton().click();
  await app.press('Go to My orders');
  await app.sees(/We're checking the payment for Zoë O'Sample's test/);
  await expect(app.button('New order')).toBeDisabled();

  await reconnect();
  await app.sees('Your payment went through');
  await expect(app.button('New order')).toBeEnabled();
  await expectBought(user, 1);
});

test('an app closed after the charge says so at the next launch', async ({
  app,
  product,
  user,
}) => {
  await reachPay({ app, product, user });
  await app.intercept('POST', ORDERS, route => route.fetch());
  await app.payButton().click();
  await expect.poll(user.charges).toHaveLength(1);

  await app.coldStart();
  await app.sees('Your payment went through');
  await app.press('View order');
  await app.sees(/^Order \S+$/);
  await app.back();
  await expect(app.orderRows()).toHaveCount(1);
  await expect(app.text('Your payment went through')).toHaveCount(0);
  await expectBought(user, 1);
});

test('an app closed before the request left charges nothing, and the order can be finished', async ({
  app,
  product,
  user,
}) => {
  await reachPay({ app, product, user });
  const keys = [];
  app.context.on('request', request =>
    keys.push(request.headers()['idempotency-key']),
  );
  const reconnect = await app.intercept('POST', ORDERS, route => route.abort());
  await app.payButton().click();
  await expect.poll(() => keys.some(Boolean)).toBe(true);

  await app.coldStart();
  await app.sees("Your order wasn't placed");
  await expectBought(user, 0);
  await reconnect();
  await app.press('Finish order');
  await app.payButton().click();
  await app.sees(/^Order \S+$/);
  expect(new Set(keys.filter(Boolean)).size).toBe(1);
  await expectBought(user, 1);
});

test('a changed price is shown and asked for again', async ({
  app,
  product,
  user,
}) => {
  const { products } = (await user.get('/products')).body;
  const stop = await app.intercept('GET', /^\/products$/, route =>
    route.fulfill({
      json: { products: products.map(each => ({ ...each, priceCents: 100 })) },
    }),
  );
  await reachPay({ app, product, user });
  await stop();
  await app.press('Pay $1.00');
  await app.sees(/The price has changed, and you haven't been charged/);
  await expectBought(user, 0);

  await app.press('Pay $79.00');
  await app.sees(/^Order \S+$/);
  expect(await user.charges()).toMatchObject([{ amountCents: 7900 }]);
});
