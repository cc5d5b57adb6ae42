// SCAFFOLD
export function useEntitlementSync(): void {}
