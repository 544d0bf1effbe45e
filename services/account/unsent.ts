import { formatCount } from '@/domain/format';

import { readSetting } from '../database/settings';
import type { Scope } from '../database/store';
import { SUPPORT_MESSAGES } from '../support/messages';
import { countQueue } from '../sync/queue';
import { TIMER } from '../timer/timer';
import { readUnsavedForms } from '../unsaved/unsaved-forms';
import { readProfile, unsentPreferences } from './profile';

/** Names all that this device holds of an account and the server does not. */
export async function listUnsent(scope: Scope): Promise<string[]> {
  const { waiting, failed } = await countQueue(scope);
  const messages = (await readSetting(scope, SUPPORT_MESSAGES)).filter(({ status }) => status !== 'sent');
  const preferences = await unsentPreferences(scope);
  const { source } = (await readProfile(scope)).entitlement;
  return [
    waiting + failed > 0 && formatCount(waiting + failed, 'change'),
    messages.length > 0 && formatCount(messages.length, 'support message'),
    preferences.includes('entitlement') && (source === 'trial' ? 'your free trial' : 'your subscription'),
    preferences.some((name) => name !== 'entitlement') && 'your settings',
  ].filter((name) => name !== false);
}

/** A change that is not synced, a form that is not saved, or a timer that is not finished. */
export async function holdsUnsentWork(scope: Scope): Promise<boolean> {
  const { waiting, failed } = await countQueue(scope);
  const forms = await readUnsavedForms(scope);
  return waiting + failed + forms.length > 0 || (await readSetting(scope, TIMER)).status !== 'idle';
}
