import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { SECOND_MS } from '@/domain/time-units';
import type { AccountActions } from '@/services/account/account';
import type { KeptAccount } from '@/services/account/kept-accounts';

const TRY_AGAIN_MS = 15 * SECOND_MS;

/**
 * Settles the accounts that are not signed in: at launch, on returning to the app and whenever the sign-in
 * changes. Returns what the server has said of them since that change.
 */
export function useKeptAccounts(account: AccountActions, token: string | undefined): KeptAccount[] {
  const [heard, setHeard] = useState<KeptAccount[]>([]);

  useEffect(() => {
    let current = true;
    let retry: ReturnType<typeof setTimeout> | undefined;
    async function settle() {
      const { accounts, finished } = await account.settle().catch(() => ({ accounts: [], finished: false }));
      if (!current) return;
      const isNews = ({ userId }: KeptAccount) => accounts.some((each) => each.userId === userId);
      setHeard((earlier) => [...accounts, ...earlier.filter((each) => !isNews(each))]);
      clearTimeout(retry);
      if (!finished) retry = setTimeout(settle, TRY_AGAIN_MS);
    }
    void settle();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && settle());
    return () => {
      current = false;
      clearTimeout(retry);
      foreground.remove();
      setHeard([]);
    };
  }, [account, token]);

  return heard;
}
