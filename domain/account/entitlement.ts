/** What last set the entitlement. `expiry` is the sandbox's "expire now". */
export const ENTITLEMENT_SOURCES = ['none', 'trial', 'purchase', 'expiry'] as const;
export type EntitlementSource = (typeof ENTITLEMENT_SOURCES)[number];

export interface Entitlement {
  /** Stays true after `expiresAt` has passed: ask `isEntitled`. */
  active: boolean;
  expiresAt: number | null;
  trialUsed: boolean;
  source: EntitlementSource;
  updatedAt: number;
}

export const NO_ENTITLEMENT: Entitlement = {
  active: false,
  expiresAt: null,
  trialUsed: false,
  source: 'none',
  updatedAt: 0,
};

export function isEntitled(
  { active, expiresAt }: Pick<Entitlement, 'active' | 'expiresAt'>,
  now: number,
): boolean {
  return active && (expiresAt === null || now < expiresAt);
}

const RANKS: Record<EntitlementSource, number> = { none: 0, trial: 1, purchase: 2, expiry: 2 };

function replaces(stored: Entitlement, incoming: Entitlement): boolean {
  const lead = RANKS[incoming.source] - RANKS[stored.source];
  if (lead !== 0) return lead > 0;
  return RANKS[incoming.source] === RANKS.purchase && incoming.updatedAt > stored.updatedAt;
}

/** Last write wins, except that a trial replaces only "none": an account has one, whatever the clocks say. */
export function mergeEntitlement(stored: Entitlement, incoming: Entitlement): Entitlement {
  return {
    ...(replaces(stored, incoming) ? incoming : stored),
    trialUsed: stored.trialUsed || incoming.trialUsed,
  };
}
