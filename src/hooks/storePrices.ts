import { useQuery } from '@tanstack/react-query';
import type { ProductId } from '../lib/purchases/products';
import { applyBillingTimeout } from '../services/billingTimeout';
import { useServices } from '../services/services';
import { DEVICE_QUERY_KEY } from './queryClient';

export type StorePrices = {
  isLoading: boolean;
  /** Returns undefined while loading, after a failure, or if the store does not offer the product. */
  getPrice: (productId: ProductId) => string | undefined;
  reloadPrices: () => void;
};

export function useStorePrices(): StorePrices {
  const services = useServices();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'storeProducts'],
    queryFn: () => applyBillingTimeout(services.billing.getProducts(), services),
    // Each mount asks again, so that an unreachable store is reported.
    staleTime: 0,
  });
  const products = isError ? undefined : data;
  return {
    isLoading: isFetching,
    getPrice: (productId) => products?.find(({ id }) => id === productId)?.price,
    reloadPrices: () => void refetch(),
  };
}
