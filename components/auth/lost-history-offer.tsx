import { useMutation, useQueryClient } from '@tanstack/react-query';

import { AppText } from '@/components/common/app-text';
import { Button } from '@/components/common/button';
import { Callout } from '@/components/common/callout';
import { Card } from '@/components/common/card';
import { confirm } from '@/components/common/confirm';
import { color } from '@/constants/tokens';
import { useSignIn } from '@/contexts/sign-in-context';
import { useStore, useSyncScheduler } from '@/contexts/store-context';
import { formatCount } from '@/domain/format';
import { bringHistoryAlong, type LostHistory } from '@/services/account/lost-history';

import { useLostHistories } from './use-lost-histories';

const DISCARD = {
  title: 'Discard your earlier work?',
  message: 'The server has no copy of it, so this cannot be undone.',
  accept: 'Discard',
};

function describe({ projects, subscribed }: LostHistory): string {
  const held = [projects > 0 && formatCount(projects, 'project'), subscribed && 'your subscription'].filter(
    Boolean,
  );
  return held.join(' and ') || 'its settings';
}

/** Shown to a writer who has signed up again after the server lost their account. */
export function LostHistoryOffer() {
  const { account, backend } = useSignIn();
  const store = useStore();
  const scheduler = useSyncScheduler();
  const cache = useQueryClient();
  const [history] = useLostHistories();
  const choice = useMutation({
    networkMode: 'always',
    async mutationFn(work: () => Promise<void>) {
      await work();
      await cache.invalidateQueries({ refetchType: 'all' });
      scheduler.requestSync('now');
    },
  });
  if (!history) return null;

  const discard = async () => {
    if (await confirm(DISCARD)) choice.mutate(() => account.discardHistory(history.userId));
  };
  return (
    <Card>
      <AppText variant="heading" role="heading">
        Bring your work along?
      </AppText>
      <AppText color={color.secondary}>
        The server lost your earlier account, but this device still has {describe(history)}.
      </AppText>
      {choice.error && <Callout tone="error" message={choice.error.message} />}
      <Button
        label="Bring it along"
        busy={choice.isPending}
        onPress={() => choice.mutate(() => bringHistoryAlong(store, backend, history.userId))}
      />
      <Button label="Discard it" tone="danger" disabled={choice.isPending} onPress={discard} />
    </Card>
  );
}
