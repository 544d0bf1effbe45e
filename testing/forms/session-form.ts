import { calendarAt } from '@/domain/calendar';
import { sessionCaution } from '@/domain/forms/session-cautions';
import { knockOnSentences } from '@/domain/forms/session-foot';
import { manualSession, sessionFormValues, type SessionContext } from '@/domain/forms/session-form';
import { linkedChanges } from '@/domain/forms/session-links';
import { readSessionForm, sessionForm } from '@/domain/forms/session-reading';
import { countHistory } from '@/domain/sessions/count-history';
import { removalOf } from '@/domain/sessions/marks';
import { readLiveRecord, readProjects } from '@/services/database/reads';
import { manuscriptOf, readSessionLog, sessionsOfProject } from '@/services/database/session-log';
import { readSetting } from '@/services/database/settings';
import type { Store } from '@/services/database/store';
import { typingKeeper } from '@/services/unsaved/typing-keeper';
import { readUnsavedForms } from '@/services/unsaved/unsaved-forms';
import { deleteSession, LAST_TIME_WAY, storeSession } from '@/services/sessions/store-session';

/** The session form without its screen. */
export function formOn(context: SessionContext, typed = {}) {
  const form = {
    context,
    values: { ...sessionFormValues(context), ...typed },
    /** One field after another, as a writer would, with whatever each one moves. */
    type(fields) {
      for (const [name, value] of Object.entries(fields)) {
        const after = { ...form.values, [name]: value };
        form.values = { ...after, ...linkedChanges(form.values, after, context) };
      }
      return form;
    },
    read: () => readSessionForm(form.values, context),
    caution: () => sessionCaution(form.values, form.read(), context),
    fixes: () => form.caution()?.fixes.map(({ label }) => label) ?? [],
    knockOns: () => knockOnSentences(form.values, form.read(), context),
    tap(label: string) {
      expect(form.fixes()).toContain(label);
      Object.assign(form.values, form.caution().fixes.find((fix) => fix.label === label).value);
      return form;
    },
  };
  return form;
}

/** What the screens would show of a project. */
export async function readProject(store: Store, id: string) {
  const project = (await readProjects(store)).find((other) => other.id === id);
  const { sessions, total } = manuscriptOf(await readSessionLog(store, 'UTC'), project);
  const changes = sessions.map(({ wordsAdded }) => wordsAdded);
  return { project, sessions, changes, total };
}

/** Opens it on a real store: by hand for `projectId`, on the timer's `unsaved`, or on the saved session `id`. */
export async function openSessionForm(store: Store, { projectId, unsaved, id }) {
  const calendar = calendarAt(store.now(), { weekStart: 'mon', dayEndHour: 0, timeZone: 'UTC' });
  const key = { form: 'sessions', id: unsaved ?? id ?? 'new' };
  const stored = (await readUnsavedForms(store)).find((other) => other.id === key.id);
  const projects = await readProjects(store);
  const log = await readSessionLog(store, 'UTC');
  const context = {
    origin: unsaved ? 'timer' : id ? 'saved' : 'manual',
    original:
      stored?.session ??
      (id
        ? await readLiveRecord(store, 'sessions', id)
        : manualSession(store.newId(), projectId, 'writing', calendar)),
    projects,
    sessionsOf: (wanted) =>
      sessionsOfProject(
        log,
        projects.find((project) => project.id === wanted),
      ),
    lastTimeWay: await readSetting(store, LAST_TIME_WAY),
    calendar,
    now: store.now,
  };
  const form = formOn(context, stored?.typed);
  const keeper = typingKeeper(store, key, { timed: Boolean(unsaved), report() {}, show() {} });
  return Object.assign(form, {
    async save() {
      const save = sessionForm(context).parse(form.values);
      if (save.askAbout !== undefined) throw new Error('Save asks about the start count.');
      await keeper.save((writer) => storeSession(writer, context, save));
      return save.session;
    },
    /** As the session's detail does. Gives what it said would move. */
    async remove() {
      const project = projects.find((other) => other.id === context.original.projectId);
      const removal = removalOf(countHistory(project, context.sessionsOf(project.id), id), context);
      await deleteSession(store, id, removal);
      return removal.outcome;
    },
  });
}
