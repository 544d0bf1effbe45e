import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/button';
import { Callout } from '@/components/common/callout';
import { Copy } from '@/components/common/copy';
import { FormSheet } from '@/components/common/form-sheet';
import { Glyph, GlyphBadge } from '@/components/common/glyph';
import { Panel, surface } from '@/components/common/panel';
import { Row } from '@/components/common/row';
import { Tappable } from '@/components/common/tappable';
import { color, space } from '@/constants/tokens';
import { goBack } from '@/hooks/navigation';
import { useSubscription } from '@/hooks/use-subscription';
import type { Plan, PlanId } from '@/services/billing/billing';

import { describePlan, PLAN_WORDS, useBilling } from './use-billing';
import { useSignOut } from './use-sign-out';

const BENEFITS = [
  { icon: 'stopwatch', text: 'Time and log every session' },
  { icon: 'stats-chart', text: '33 statistics, for each phase' },
  { icon: 'sync', text: 'One subscription for all your devices' },
] as const;

export function PaywallScreen() {
  const billing = useBilling();
  const signOut = useSignOut();
  const { active, trialUsed } = useSubscription();
  const overForm = useLocalSearchParams<{ over?: string }>().over === 'form';
  const [planId, setPlanId] = useState<PlanId>('yearly');
  const plans = useQuery({ queryKey: ['settings', 'plans'], queryFn: () => billing.getPlans() }).data ?? [];
  const errand = useMutation({ networkMode: 'always', mutationFn: (work: () => Promise<unknown>) => work() });

  // However it arrives: by a purchase, a restore, or sync from another device.
  useEffect(() => {
    if (!active) return;
    if (overForm) goBack();
    else router.dismissTo('/');
  }, [active, overForm]);

  const restore = async () => {
    if (!(await billing.restore()).active)
      throw new Error('This account has no active subscription to restore.');
  };

  return (
    <FormSheet
      title={trialUsed ? 'Subscribe to keep writing' : 'Start your free week'}
      action={trialUsed ? 'Subscribe' : 'Start free trial'}
      submission={{
        submit: () => errand.mutate(() => billing.purchase(planId)),
        busy: errand.isPending,
        failure: errand.error?.message,
      }}
    >
      <Panel>
        {BENEFITS.map(({ icon, text }) => (
          <Row key={icon} gap="md">
            <GlyphBadge name={icon} />
            <Copy fill>{text}</Copy>
          </Row>
        ))}
      </Panel>
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {plans.map((plan) => (
          <PlanChoice
            key={plan.id}
            plan={plan}
            chosen={plan.id === planId}
            onPress={() => setPlanId(plan.id)}
          />
        ))}
      </View>
      <Callout message="Billing is a sandbox: no money moves." />
      <View>
        <Button
          label="Restore purchases"
          tone="plain"
          disabled={errand.isPending}
          onPress={() => errand.mutate(restore)}
        />
        <Button label="Continue read-only" tone="plain" onPress={goBack} />
        <Button label="Sign out" tone="plain" onPress={signOut} />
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
      style={[surface.panel, styles.plan, chosen && styles.chosen]}
    >
      <Glyph
        name={chosen ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={chosen ? color.brand : color.secondary}
      />
      <View style={styles.planWords}>
        <Copy variant="heading">{PLAN_WORDS[plan.id].name}</Copy>
        <Copy variant="caption">{describePlan(plan)}</Copy>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  plans: { gap: space.sm },
  plan: { flexDirection: 'row', alignItems: 'center', borderWidth: 2 },
  chosen: { borderColor: color.brand },
  planWords: { flex: 1 },
});
