import { test as base, expect } from '@playwright/test';
import { startProduct } from '../../testing/product.js';
import { App } from './App';

/** `product` is a real server with its own mailbox, `user` a new account, and `app` the phone. */
export const test = base.extend({
  product: [
    async ({}, provide) => {
      const product = await startProduct();
      await provide(product);
      await product.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  user: async ({ product }, provide) => provide(await product.signIn()),
  app: async ({ context, page, product }, provide) => {
    const crashes = [];
    context.on('weberror', event => crashes.push(event.error().message));
    await provide(new App(page, product));
    expect(crashes).toEqual([]);
  },
});

export { expect };
