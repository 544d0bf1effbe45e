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

/** What a store says of an account. */
export type EntitlementStatus = Pick<Entitlement, 'active' | 'expiresAt' | 'trialUsed'>;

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

const endOf = ({ expiresAt }: Entitlement) => expiresAt ?? Infinity;

function prevailing(stored: Entitlement, incoming: Entitlement): Entitlement {
  const lead = RANKS[incoming.source] - RANKS[stored.source];
  if (lead !== 0) return lead > 0 ? incoming : stored;
  if (RANKS[stored.source] !== RANKS.purchase) return stored;
  if (stored.source === 'purchase' && incoming.source === 'purchase') {
    // Dated as the later of the two, so that an expiry which one of them has replaced cannot end it.
    const updatedAt = Math.max(stored.updatedAt, incoming.updatedAt);
    return { ...(endOf(incoming) > endOf(stored) ? incoming : stored), updatedAt };
  }
  return incoming.updatedAt > stored.updatedAt ? incoming : stored;
}

/**
 * Last write wins, with two exceptions that hold whatever the clocks say: an account has one trial, which
 * replaces only "none", and of two purchases the one that ends later stands.
 */
export function mergeEntitlement(stored: Entitlement, incoming: Entitlement): Entitlement {
  return { ...prevailing(stored, incoming), trialUsed: stored.trialUsed || incoming.trialUsed };
}
