export const PRODUCT_IDS = ['standard', 'birthdays', 'todos', 'callLog', 'carManager'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export type StoreProduct = {
  id: ProductId;
  /** Formatted by the store, in the currency of the user's store account. */
  price: string;
};

export type Receipt = { productId: ProductId; status: 'purchased' | 'pending' | 'cancelled' };
