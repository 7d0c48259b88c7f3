import { afterAll, beforeAll } from 'vitest';
import { startProduct } from './product.js';

/** One running product for a Vitest file. Its members exist once the tests start. */
export const useProduct = (options = () => {}) => {
  const product = {};
  beforeAll(async () => {
    Object.assign(product, await startProduct(await options()));
  });
  afterAll(() => product.stop?.());
  return product;
};
