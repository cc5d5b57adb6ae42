// SCAFFOLD
export type Billing = object;
