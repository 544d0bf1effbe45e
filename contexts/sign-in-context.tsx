import { randomUUID } from 'expo-crypto';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';

import { accountActions, type AccountActions } from '@/services/account/account';
import type { KeptAccount } from '@/services/account/kept-accounts';
import { backendAddress } from '@/services/backend/address';
import { connectBackend, type Backend } from '@/services/backend/backend';
import { openSignIn, type OpenSignIn } from '@/services/cache/open-cache';
import type { Database } from '@/services/database/tables';
import { removeSharedFiles } from '@/services/export/share-csv';

import { useKeptAccounts } from '@/hooks/use-kept-accounts';
import type { Launch } from '@/hooks/use-launch';

interface SignInState {
  signIn: OpenSignIn | null;
  /** How it came to be so: found at launch, by the writer's own doing, or ended by the server. */
  cause: 'launch' | 'writer' | 'deletion' | 'server';
  /** Whose sign-in it was that ended. */
  lastUserId?: string;
}

interface Value extends SignInState {
  db: Database;
  backend: Backend;
  account: AccountActions;
  keptAccounts: KeptAccount[];
  /** Runs an account action that signs in or out, then follows the sign-in that it leaves behind. */
  act<Result>(action: (account: AccountActions) => Promise<Result>, cause?: 'deletion'): Promise<Result>;
  onEndedByServer(): void;
}

const SignInContext = createContext<Value | null>(null);

export function useSignIn(): Value {
  const value = use(SignInContext);
  if (!value) throw new Error('useSignIn needs a SignInProvider above it.');
  return value;
}

export function SignInProvider({ db, signIn: atLaunch, children }: Launch & { children: ReactNode }) {
  const [backend] = useState(() => connectBackend(backendAddress()));
  const [account] = useState(() => accountActions(db, backend, { newId: randomUUID, removeSharedFiles }));
  const [state, setState] = useState<SignInState>({ signIn: atLaunch, cause: 'launch' });

  const token = state.signIn?.token;
  const keptAccounts = useKeptAccounts(account, token);
  // A toast can name an account's work, and its button can change it.
  useEffect(() => () => void toast.dismiss(), [token]);
  // The launch would otherwise hold its account's work in memory for good.
  useEffect(() => {
    if (state.signIn !== atLaunch) atLaunch?.opened.cache.clear();
  }, [state.signIn, atLaunch]);

  const follow = (signIn: OpenSignIn | null, cause: SignInState['cause']) =>
    setState((last) => ({ signIn, cause, lastUserId: last.signIn?.userId ?? last.lastUserId }));
  const value: Value = {
    ...state,
    db,
    backend,
    account,
    keptAccounts,
    async act(action, cause) {
      const result = await action(account);
      follow(await openSignIn(db), cause ?? 'writer');
      return result;
    },
    onEndedByServer: () => follow(null, 'server'),
  };
  return <SignInContext value={value}>{children}</SignInContext>;
}
