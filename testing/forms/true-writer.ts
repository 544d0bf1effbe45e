import { isoOfDay } from '@/domain/calendar';
import { draftAt, draftsOf } from '@/domain/drafts/drafts';
import { countedAtOf } from '@/domain/sessions/counts';

/**
 * Fills in the session form as a writer who knows what truly happened: `history` is every sitting in order, each
 * with its `place` in that order, its `count`, `change` and `draft`, and `pasted` if the count also holds other text.
 * `afresh` takes back what was said about the count before.
 */
export function fillInTruly(form, entry, history, cameFirst = (other) => other.place < entry.place) {
  form.type(fieldsOf(entry));
  if (entry.afresh) form.type({ wordsStart: '', countJumped: false });
  const { project } = form.read().counting;
  const logged = [...form.context.sessionsOf(project.id)].sort((a, b) => countedAtOf(a) - countedAtOf(b));
  // A session that belongs to another project has no place in it.
  const truthOf = (session) => history[Number(session.noteStart)];
  // A draft on record stands for that of the session that began it.
  const trueDraft = (draft) =>
    draft?.id
      ? truthOf(
          logged.find((session) => truthOf(session) && countedAtOf(session) >= draft.startedAt) ?? {
            noteStart: entry.place,
          },
        ).draft
      : 1;

  answerOrder(form, (other) => {
    if ('startCount' in other) return !entry.inStartCount;
    if ('draftNumber' in other) return trueDraft(project.drafts[other.draftNumber - 2]) <= entry.draft;
    return cameFirst({ ...truthOf(other), id: other.id });
  });
  if (form.read().save?.askAbout) form.type({ inStartCount: true });
  if (!entry.closes) return form;

  const { session, project: after } = form.read().counting;
  const placedIn = draftAt(draftsOf(after), countedAtOf(session));
  if (!form.read().counting.draft && trueDraft(placedIn) < entry.draft) {
    if (!form.fixes().includes('This begins a new draft')) form.type({ wordsStart: '0' });
    const same = trueDraft(project.drafts[placedIn.number - 1]) === entry.draft;
    const moving = form.fixes().find((label) => label.startsWith('This begins draft'));
    form.tap(same && moving ? moving : 'This begins a new draft').type({ wordsStart: '' });
  }

  const jump = form.fixes().find((label) => label.startsWith('Not all'));
  if (jump) form.tap(jump);
  if (entry.pasted) form.type({ wordsStart: String(entry.count - entry.change) });
  if (form.fixes().includes('Same manuscript: use my count')) form.tap('Same manuscript: use my count');
  return form;
}

function fieldsOf({ day, place, timing, closes, count, change }) {
  const hour = String(8 + place).padStart(2, '0');
  return {
    timeBy: timing === 'clock' ? 'clock' : 'minutes',
    day: isoOfDay(day),
    ...(timing === 'clock'
      ? { start: `${hour}:00`, end: `${hour}:40` }
      : { minutes: timing === 'length' ? '40' : '' }),
    ...(closes
      ? { countBy: 'totals', wordsEnd: String(count) }
      : { countBy: 'change', added: String(Math.max(change, 0)), cut: String(Math.max(-change, 0)) }),
    notes: String(place),
  };
}

/** Goes down the questions as the form reveals them, until it reaches one that truly came first. */
function answerOrder(form, cameFirst) {
  for (let row = 0; row < form.read().counting.questions.length; row++) {
    const { other } = form.read().counting.questions[row];
    form.type({ order: { id: other.id, after: cameFirst(other) } });
    if (cameFirst(other)) return;
  }
}
