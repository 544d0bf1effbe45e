import { useQuery } from '@tanstack/react-query';

import { useSignIn } from '@/contexts/sign-in-context';
import { useStore } from '@/contexts/store-context';
import { findLostHistories, type LostHistory } from '@/services/account/lost-history';

export function useLostHistories(): LostHistory[] {
  const { keptAccounts } = useSignIn();
  const store = useStore();
  const { data = [] } = useQuery({
    queryKey: ['lost histories', keptAccounts],
    queryFn: () => findLostHistories(store, keptAccounts),
  });
  return data;
}
