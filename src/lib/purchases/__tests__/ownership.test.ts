import { createOwnership, getPendingIds, getVerifiedFlags } from '../ownership';

const STANDARD_ONLY = {
  standard: true,
  birthdays: false,
  todos: false,
  callLog: false,
  carManager: false,
};

describe('getVerifiedFlags', () => {
  it('grants an owned product, also from an incomplete answer', () => {
    const ownership = createOwnership({ ownedIds: ['todos'] });

    expect(getVerifiedFlags(ownership, STANDARD_ONLY)).toEqual({ todos: true });
  });

  it('removes nothing on an empty, incomplete answer', () => {
    expect(getVerifiedFlags(createOwnership({}), STANDARD_ONLY)).toEqual({});
  });

  it('removes only previously owned products on an empty, complete answer', () => {
    const ownership = createOwnership({ isComplete: true });

    expect(getVerifiedFlags(ownership, STANDARD_ONLY)).toEqual({ standard: false });
  });

  it('removes a revoked product', () => {
    const ownership = createOwnership({ revokedIds: ['standard'] });

    expect(getVerifiedFlags(ownership, STANDARD_ONLY)).toEqual({ standard: false });
  });

  it('keeps a product that was bought again after a refund', () => {
    const ownership = createOwnership({ ownedIds: ['standard'], revokedIds: ['standard'] });

    expect(getVerifiedFlags(ownership, STANDARD_ONLY)).toEqual({ standard: true });
  });

  it('does not grant a pending purchase', () => {
    const ownership = createOwnership({ pendingIds: ['todos'] });

    expect(getVerifiedFlags(ownership, STANDARD_ONLY)).toEqual({});
  });
});

describe('getPendingIds', () => {
  it('keeps a pending purchase on an incomplete answer', () => {
    expect(getPendingIds(createOwnership({}), ['todos'])).toEqual(['todos']);
  });

  it('drops a pending purchase that a complete answer omits', () => {
    expect(getPendingIds(createOwnership({ isComplete: true }), ['todos'])).toEqual([]);
  });

  it('drops a pending purchase once it is owned', () => {
    expect(getPendingIds(createOwnership({ ownedIds: ['todos'] }), ['todos'])).toEqual([]);
  });
});
