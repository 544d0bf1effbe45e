import type { EntitlementStatus } from '@/domain/account/entitlement';

export type PlanId = 'monthly' | 'yearly';

export interface Plan {
  id: PlanId;
  /** As the store shows it, currency included. */
  price: string;
  /** 0 once the account has had its trial. */
  trialDays: number;
}

/** What the app needs from a store. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** `signal` aborts when the Paywall closes, as on signing out. Show no payment sheet after that. */
  purchase(planId: PlanId, signal?: AbortSignal): Promise<'purchased' | 'cancelled'>;
  restore(): Promise<EntitlementStatus>;
  /** Asked every minute while the app is in use. Reject when the store cannot say: the last answer stands. */
  getEntitlement(): Promise<EntitlementStatus>;
}
