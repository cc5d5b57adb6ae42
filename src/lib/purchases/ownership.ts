import { PRODUCT_IDS, type ProductId } from './products';

/** The store's answer about the user's account. */
export type Ownership = {
  ownedIds: ProductId[];
  /** Purchases that await approval or payment. */
  pendingIds: ProductId[];
  /** Purchases that the store has explicitly refunded or withdrawn. */
  revokedIds: ProductId[];
  /** Whether the store was reached, which makes absence from `ownedIds` proof of a refund. */
  isComplete: boolean;
};

type OwnershipFlags = Record<ProductId, boolean>;

export function createOwnership(values: Partial<Ownership>): Ownership {
  return { ownedIds: [], pendingIds: [], revokedIds: [], isComplete: false, ...values };
}

/**
 * Returns the flags that `ownership` proves. Only a product in `flagsBeforeQuery` can be removed,
 * so that a slow query cannot undo a purchase that completed while it was running.
 */
export function getVerifiedFlags(
  { ownedIds, revokedIds, isComplete }: Ownership,
  flagsBeforeQuery: OwnershipFlags,
): Partial<OwnershipFlags> {
  const flags: Partial<OwnershipFlags> = {};
  for (const id of PRODUCT_IDS) {
    if (ownedIds.includes(id)) flags[id] = true;
    else if (flagsBeforeQuery[id] && (isComplete || revokedIds.includes(id))) flags[id] = false;
  }
  return flags;
}

/** Returns the purchases that are still pending. An incomplete answer keeps `previousIds`. */
export function getPendingIds(ownership: Ownership, previousIds: ProductId[]): ProductId[] {
  const candidateIds = [...ownership.pendingIds, ...(ownership.isComplete ? [] : previousIds)];
  return PRODUCT_IDS.filter((id) => candidateIds.includes(id) && !ownership.ownedIds.includes(id));
}
