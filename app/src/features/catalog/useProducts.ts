import type { Product } from '@drug-test-ordering/contract';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { getJson } from '../api/http';

export const productsQuery = queryOptions({
  queryKey: ['products'],
  queryFn: async () =>
    (await getJson<{ products: Product[] }>('/products')).products,
  // A price that changes meanwhile is caught by the server at payment.
  staleTime: 5 * 60_000,
});

export const useProducts = () => useQuery(productsQuery);
