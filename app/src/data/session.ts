import type { Account, SignInReply, Tokens } from '@story/core';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import type { Database } from '../device/databases.ts';
import type { Services } from '../device/services.ts';
import { familyApi } from './api/familyApi.ts';
import { httpSender } from './api/http.ts';
import { signedInSender } from './api/signedInSender.ts';
import { signInApi, type SignInApi } from './api/signInApi.ts';
import { eraseFamily, openFamily, type Family } from './family.ts';
import { POLICY_VERSION } from './policy.ts';
import { openSavedValue } from './savedValues.ts';
import { forgetTokens, keepTokens, readTokens, type KeptTokens } from './tokens.ts';

interface SignedIn {
  family: Family;
  tokens: KeptTokens;
}

export interface Session {
  /** Null while nobody is signed in. */
  store: StoreApi<SignedIn | null>;
  signIn: SignInApi;
  /** Opens the family that has just signed in. Its parent then chooses a new PIN. */
  enter: (reply: SignInReply) => Promise<void>;
  /** Also erases the family from this phone. */
  signOut: () => Promise<void>;
}

/** Picks up a cached sign-in, if there is one, without asking the server. */
export async function openSession(
  services: Services,
  database: Database,
  queries: QueryClient,
): Promise<Session> {
  const send = httpSender(services);
  const signIn = signInApi(send);
  const store = createStore<SignedIn | null>(() => null);
  // Whose data is on the phone. It outlasts a revoked sign-in, so that unsent progress is not lost.
  const owner = await openSavedValue<Account | null>(database, 'owner', null);

  async function open(account: Account, first: Tokens): Promise<SignedIn> {
    const tokens = keepTokens(services.secureStore, first);
    const api = familyApi(
      signedInSender(send, account.id, tokens, async (code) => {
        await close(tokens);
        if (code === 'account-deleted' && owner.store.getState()?.id === account.id)
          await changeOwner(null);
      }),
    );
    return { tokens, family: await openFamily(account, { services, queries, api }) };
  }

  async function close(tokens: KeptTokens): Promise<void> {
    const signedIn = store.getState();
    if (signedIn?.tokens !== tokens) return;
    await tokens.forget();
    store.setState(null, true);
    queries.clear();
    await signedIn.family.close();
    await services.notifications.setReminder(null);
  }

  async function leave(): Promise<void> {
    const tokens = store.getState()?.tokens;
    if (!tokens) return;
    signIn.revoke(tokens.current().refreshToken);
    await close(tokens);
  }

  async function changeOwner(next: Account | null): Promise<void> {
    const last = owner.store.getState();
    if (last && last.id !== next?.id) await eraseFamily(last, services);
    await owner.save(next);
  }

  async function enter({ account, tokens, children }: SignInReply): Promise<void> {
    await leave();
    await changeOwner(account);
    const signedIn = await open(account, tokens);
    await signedIn.family.pin.forget();
    await signedIn.family.change(async () => ({ children }));
    await signedIn.family.agreedPolicy.save(POLICY_VERSION);
    await signedIn.tokens.replace(tokens);
    store.setState(signedIn, true);
  }

  async function signOut(): Promise<void> {
    await leave();
    await changeOwner(null);
  }

  async function restore(): Promise<void> {
    const account = owner.store.getState();
    // The iOS keychain outlives an uninstall, so a new install may find the last one's tokens.
    if (!account) return forgetTokens(services.secureStore);
    const tokens = await readTokens(services.secureStore);
    if (tokens) store.setState(await open(account, tokens), true);
  }

  await restore();
  return { store, signIn, enter, signOut };
}
