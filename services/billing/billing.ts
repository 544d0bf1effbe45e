import type { Entitlement } from '@/domain/account/entitlement';

export type PlanId = 'monthly' | 'yearly';

export interface Plan {
  id: PlanId;
  /** As the store shows it, currency included. */
  price: string;
  /** 0 once the account has had its trial. */
  trialDays: number;
}

/** Here `active` is true only until `expiresAt`. */
export type EntitlementStatus = Pick<Entitlement, 'active' | 'expiresAt' | 'trialUsed'>;

/** What the app needs from a store. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<'purchased' | 'cancelled'>;
  restore(): Promise<EntitlementStatus>;
  getEntitlement(): Promise<EntitlementStatus>;
}
