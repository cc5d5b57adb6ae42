export const PRODUCT_IDS = ['standard', 'birthdays', 'todos', 'callLog', 'carManager'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];
