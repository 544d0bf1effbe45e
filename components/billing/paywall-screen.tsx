import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LostHistoryOffer } from '@/components/auth/lost-history-offer';
import { useSignOut } from '@/components/auth/use-sign-out';
import { AppText } from '@/components/common/app-text';
import { Button } from '@/components/common/button';
import { Callout } from '@/components/common/callout';
import { Card, cardStyle } from '@/components/common/card';
import { Icon, IconBadge } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { Tappable } from '@/components/common/tappable';
import { FormSheet } from '@/components/forms/form-sheet';
import { color, line, space } from '@/constants/tokens';
import { useSyncScheduler } from '@/contexts/store-context';
import { goBack } from '@/hooks/navigation';
import { useSubscription } from '@/hooks/use-subscription';
import type { Plan, PlanId } from '@/services/billing/billing';
import { isSandbox } from '@/services/billing/sandbox';

import { KeepEntitlementFresh } from './keep-entitlement-fresh';
import { describePlan, PLAN_WORDS, useBilling } from './use-billing';
import { usePurchase } from './use-purchase';

const BENEFITS = [
  { icon: 'stopwatch', text: 'Time and log every session' },
  { icon: 'stats-chart', text: 'Over 30 statistics, phase by phase' },
  { icon: 'sync', text: 'One subscription for all your devices' },
] as const;

export function PaywallScreen() {
  const billing = useBilling();
  const scheduler = useSyncScheduler();
  const signOut = useSignOut();
  const { active, trialUsed } = useSubscription();
  const inFront = useIsFocused();
  const { purchase, restore, busy, failure } = usePurchase(billing);
  const [planId, setPlanId] = useState<PlanId>('yearly');
  const plans = useQuery({
    queryKey: ['plans', trialUsed],
    queryFn: () => billing.getPlans(),
    throwOnError: false,
  });

  // Another device may have subscribed since the last sync.
  useEffect(() => scheduler.requestSync('now'), [scheduler]);

  // However it arrives: by a purchase, a restore, or sync from another device.
  useEffect(() => {
    if (active && inFront) goBack();
  }, [active, inFront]);

  return (
    <FormSheet
      title={trialUsed ? 'Subscribe to keep writing' : 'Start your free week'}
      action={trialUsed ? 'Subscribe' : 'Start free trial'}
      submission={{ submit: () => purchase(planId), busy, failure }}
    >
      {/* The store may have renewed the subscription since it was last asked. */}
      <KeepEntitlementFresh />
      <LostHistoryOffer />
      <Card>
        {BENEFITS.map(({ icon, text }) => (
          <Row key={icon} gap="md">
            <IconBadge name={icon} />
            <AppText fill>{text}</AppText>
          </Row>
        ))}
      </Card>
      {plans.error && (
        <Callout
          tone="error"
          message="The plans could not be loaded. Tap to try again."
          onPress={plans.refetch}
        />
      )}
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {plans.data?.map((plan) => (
          <PlanChoice
            key={plan.id}
            plan={plan}
            chosen={plan.id === planId}
            onPress={() => setPlanId(plan.id)}
          />
        ))}
      </View>
      {isSandbox(billing) && <Callout message="Billing is a sandbox: no money moves." />}
      <View>
        <Button label="Restore purchases" tone="plain" disabled={busy} onPress={restore} />
        <Button label="Continue read-only" tone="plain" onPress={goBack} />
        <Row wrap style={styles.links}>
          <Button label="Privacy" tone="plain" onPress={() => router.push('/privacy')} />
          <Button label="Sign out" tone="plain" onPress={signOut} />
        </Row>
      </View>
    </FormSheet>
  );
}

function PlanChoice({ plan, chosen, onPress }: { plan: Plan; chosen: boolean; onPress: () => void }) {
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[cardStyle.card, styles.plan, chosen && styles.chosen]}
    >
      <Icon
        name={chosen ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={chosen ? color.brand : color.secondary}
      />
      <View style={styles.planWords}>
        <AppText variant="heading">{PLAN_WORDS[plan.id].name}</AppText>
        <AppText variant="caption">{describePlan(plan)}</AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  plans: { gap: space.sm },
  plan: { flexDirection: 'row', alignItems: 'center', borderWidth: line.medium },
  chosen: { borderColor: color.brand },
  planWords: { flex: 1 },
  links: { justifyContent: 'center' },
});
