import { randomUUID } from 'expo-crypto';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';

import { accountActions, type AccountActions } from '@/services/account/account';
import type { KeptAccount } from '@/services/account/kept-accounts';
import { readSignIn, type SignIn } from '@/services/account/sign-in';
import { backendAddress } from '@/services/backend/address';
import { connectBackend, type Backend } from '@/services/backend/backend';
import { openCache, type AccountCache } from '@/services/cache/open-cache';
import type { Database } from '@/services/database/tables';
import { removeSharedFiles } from '@/services/export/share-csv';

import { useKeptAccounts } from '@/hooks/use-kept-accounts';

interface SignInState {
  signIn: (SignIn & { opened: AccountCache }) | null;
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

/** Screens hear of a sign-in only once its account is open, so they are drawn in one go. */
async function openSignIn(db: Database): Promise<SignInState['signIn']> {
  const signIn = await readSignIn(db);
  return signIn && { ...signIn, opened: await openCache({ db, userId: signIn.userId }) };
}

interface Props {
  db: Database;
  fallback: ReactNode;
  children: ReactNode;
}

export function SignInProvider({ db, fallback, children }: Props) {
  const [backend] = useState(() => connectBackend(backendAddress()));
  const [account] = useState(() => accountActions(db, backend, { newId: randomUUID, removeSharedFiles }));
  const [state, setState] = useState<SignInState>();
  useEffect(() => {
    void openSignIn(db).then((signIn) => setState({ signIn, cause: 'launch' }));
  }, [db]);

  const token = state && (state.signIn?.token ?? null);
  const keptAccounts = useKeptAccounts(account, token);
  // A toast can name an account's work, and its button can change it.
  useEffect(() => () => void toast.dismiss(), [token]);
  if (!state) return fallback;

  const follow = (signIn: SignInState['signIn'], cause: SignInState['cause']) =>
    setState((last) => ({ signIn, cause, lastUserId: last?.signIn?.userId ?? last?.lastUserId }));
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
