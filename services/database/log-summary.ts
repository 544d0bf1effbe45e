import type { Calendar } from '@/domain/calendar';
import type { DraftedProject } from '@/domain/drafts/drafts';
import type { LoggedSession } from '@/domain/records';
import { recentWorkOf, type RecentWork } from '@/domain/statistics/recent-work';

import { tokenOf } from '../account/sign-in';
import { basisKeyOf, isUpToDate, LOG_SUMMARY_KEY, manuscriptOf, type SessionLog } from './session-log';
import { defineSetting, readSetting, writeSetting } from './settings';
import { inTransaction, type Scope } from './store';

/** What Today shows, stored so that start-up need not wait for the whole session log. */
export interface LogSummary {
  calendar: Calendar;
  projects: Record<string, RecentWork<LoggedSession> & { basisKey: string }>;
}

/** Removed by the triggers of session-log.ts, in the transaction of any change to a session. */
export const LOG_SUMMARY = defineSetting<LogSummary | null>(LOG_SUMMARY_KEY, null);

export function summariseLog(log: SessionLog, projects: DraftedProject[], calendar: Calendar): LogSummary {
  const entries = projects.map((project) => [
    project.id,
    { ...recentWorkOf(manuscriptOf(log, project), calendar), basisKey: basisKeyOf(project) },
  ]);
  return { calendar, projects: Object.fromEntries(entries) };
}

/** Whether the log would give the same today. */
export function summaryHolds(summary: LogSummary, projects: DraftedProject[], calendar: Calendar): boolean {
  const then = summary.calendar;
  return (
    then.today <= calendar.today &&
    then.dayEndHour === calendar.dayEndHour &&
    then.timeZone === calendar.timeZone &&
    projects.every((project) => summary.projects[project.id]?.basisKey === basisKeyOf(project))
  );
}

/** Does nothing if a session has changed since `log` was read, or if the account has since left the device. */
export function storeLogSummary(scope: Scope, log: SessionLog, summary: LogSummary): Promise<void> {
  return inTransaction(scope, async (transaction) => {
    if (!(await tokenOf(transaction)) || !(await isUpToDate(transaction, log))) return;
    const stored = await readSetting(transaction, LOG_SUMMARY);
    if (JSON.stringify(stored) !== JSON.stringify(summary))
      await writeSetting(transaction, LOG_SUMMARY, summary);
  });
}
