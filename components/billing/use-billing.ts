import { confirm } from '@/components/common/confirm';
import { useSignIn } from '@/contexts/sign-in-context';
import { useStore } from '@/contexts/store-context';
import type { Billing, Plan } from '@/services/billing/billing';
import { sandboxBilling } from '@/services/billing/sandbox';

export const PLAN_WORDS = {
  monthly: { name: 'Monthly', per: 'a month' },
  yearly: { name: 'Yearly', per: 'a year' },
};

export function describePlan({ id, price, trialDays }: Plan): string {
  const trial = trialDays === 7 ? 'One week' : `${trialDays} days`;
  return `${trialDays > 0 ? `${trial} free, then ` : ''}${price} ${PLAN_WORDS[id].per}`;
}

const confirmPurchase = (plan: Plan) =>
  confirm({
    title: 'Sandbox purchase',
    message: `${describePlan(plan)}. This is a test store: no money moves.`,
    accept: 'Confirm',
    harmless: true,
  });

/** The one place that chooses the store. */
export function useBilling(): Billing {
  return sandboxBilling(useStore(), useSignIn().backend, confirmPurchase);
}
