import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { accountActions, type AccountActions } from '@/services/account/account';
import { readSignIn, type SignIn } from '@/services/account/sign-in';
import { backendAddress } from '@/services/backend/address';
import { connectBackend, type Backend } from '@/services/backend/backend';
import type { Database } from '@/services/database/tables';

interface SignInState {
  signIn: SignIn | null;
  /** How it came to be so: found at launch, by the writer's own doing, or ended by the server. */
  cause: 'launch' | 'writer' | 'server';
}

interface Value extends SignInState {
  db: Database;
  backend: Backend;
  /** Runs an account action, then follows the sign-in that it leaves behind. */
  act(action: (account: AccountActions) => Promise<unknown>): Promise<void>;
  onEndedByServer(): void;
}

const SignInContext = createContext<Value | null>(null);

export function useSignIn(): Value {
  const value = use(SignInContext);
  if (!value) throw new Error('useSignIn needs a SignInProvider above it.');
  return value;
}

export function SignInProvider({ db, children }: { db: Database; children: ReactNode }) {
  const [backend] = useState(() => connectBackend(backendAddress()));
  const [state, setState] = useState<SignInState>();
  useEffect(() => {
    void readSignIn(db).then((signIn) => setState({ signIn, cause: 'launch' }));
  }, [db]);
  if (!state) return null;

  const value: Value = {
    ...state,
    db,
    backend,
    async act(action) {
      await action(accountActions(db, backend));
      setState({ signIn: await readSignIn(db), cause: 'writer' });
    },
    onEndedByServer: () => setState({ signIn: null, cause: 'server' }),
  };
  return <SignInContext value={value}>{children}</SignInContext>;
}
