import { check, isLive } from './world';

// The rule: every field that was changed stands, unless a later write changed the same fact, or a deletion took
// it: the record's own, if that is later, or one of its project that knew of it. This works from what the
// writers did, with none of the protocol's logic and a list of facts of its own.

const JOINED = {
  projects: [['startCount', 'startCountAt']],
  drafts: [
    ['startCount', 'startedAt'],
    ['goal', 'targetWords'],
  ],
  tasks: [['done', 'doneAt']],
  sessions: [
    ['wordsStart', 'wordsEnd', 'wordsAdded', 'wordsCut', 'countJumped'],
    ['startAt', 'endAt', 'pausedSeconds', 'timing', 'countedAt', 'timeZone'],
  ],
};

function factsOf({ kind, after: { id: _id, updatedAt: _at, deletedAt: _deleted, ...fields } }) {
  const single = Object.keys(fields).filter((name) => !JOINED[kind].flat().includes(name));
  return [...JOINED[kind], ...single.map((name) => [name])];
}

const agree = (fact, record, other) => fact.every((name) => record[name] === other[name]);
const changed = (fact, { before, after }) => !before || !agree(fact, before, after);
const timeOf = ({ after }) => after.updatedAt;
const describe = (edits) =>
  edits.map(({ device, kind: _kind, knew: _knew, ...edit }) => ({ skew: device.skew, ...edit }));

/** Whether `record` has what `edit` wrote of this fact, or what a write at least as late did. */
const shows = (record, fact, edit, edits) =>
  edits.some(
    (other) => changed(fact, other) && timeOf(other) >= timeOf(edit) && agree(fact, record, other.after),
  ) || beganWithEarlierTwin(record, fact, edit, edits);

/** A draft that was made more than once, the last time no earlier than `edit`, may begin where any of them did. */
function beganWithEarlierTwin(record, fact, edit, edits) {
  const made = fact.includes('startedAt') ? edits.filter(({ before }) => !before) : [];
  return (
    made.some((twin) => timeOf(twin) >= timeOf(edit) && record.startedAt < twin.after.startedAt) &&
    made.some((twin) => agree(fact, record, twin.after))
  );
}

/** Whether the deleting device held this write, or had replaced it. */
function knewOf(deletion, edit, edits) {
  const held = deletion.knew.find(({ id }) => id === edit.after.id);
  if (!held || held.updatedAt < timeOf(edit)) return false;
  return factsOf(edit).every((fact) => !changed(fact, edit) || shows(held, fact, edit, edits));
}

/** The deleting device's own making of a draft does not replace one with an earlier start. */
const beginsBeforeHeldTwin = ({ knew }, { before, after }) =>
  !before && after.startedAt < knew.find(({ id }) => id === after.id)?.startedAt;

const editsOf = (world, id) => world.edits.filter(({ after }) => after.id === id);
const deletionsOf = (world, id) => editsOf(world, id).filter(({ after }) => !isLive(after));

/** A restore can undo what no device holds any more: a purged tombstone, or a version that gave way to another. */
function mayBeUndone({ restored, refusedIds, purgedIds }, edits) {
  const ids = edits.flatMap(({ after }) => [after.id, after.projectId]);
  return restored && (refusedIds.has(ids[0]) || ids.some((id) => purgedIds.has(id)));
}

function checkFieldsStand(world, final, edits, owed) {
  for (const fact of factsOf(edits[0])) {
    const writes = owed.filter((edit) => changed(fact, edit));
    for (const edit of writes) {
      check(shows(final, fact, edit, edits), 'A field was lost', () => ({
        fact,
        final,
        edits: describe(edits),
      }));
    }
    if (
      writes.length > 0 &&
      !agree(fact, final, edits.findLast(({ after }) => after.updatedAt === final.updatedAt)?.after ?? final)
    ) {
      world.note('fields that outlived a later edit');
    }
  }
}

function checkDeletionWasRight(world, final, edits, owed, onServer) {
  const own = edits.filter(({ after }) => !isLive(after));
  const projectIds = [...new Set(edits.map(({ after }) => after.projectId))].filter(Boolean);
  // Once its tombstone has been purged, a child comes back with its project only from a device that still has it.
  const gone = projectIds.filter((id) => !isLive(onServer.get(id)) || world.purgedIds.has(edits[0].after.id));
  const ofProjects = gone.flatMap((id) => deletionsOf(world, id));
  const isReplaced = (edit) =>
    edits.some((other) => other !== edit && timeOf(other) >= timeOf(edit)) &&
    factsOf(edit).every(
      (fact) =>
        !changed(fact, edit) ||
        edits.some((other) => other !== edit && changed(fact, other) && timeOf(other) >= timeOf(edit)),
    );
  for (const edit of owed.filter(({ after }) => isLive(after))) {
    const taken =
      own.some((deletion) => timeOf(deletion) >= timeOf(edit)) ||
      ofProjects.some((deletion) => knewOf(deletion, edit, edits)) ||
      (ofProjects.length > 0 &&
        (!edit.before || isReplaced(edit)) &&
        ofProjects.some(({ knew }) => knew.some(({ id }) => id === edit.after.id)));
    check(taken, 'Work vanished', () => ({ final, lost: describe([edit]), edits: describe(edits) }));
  }
}

function checkDeletionsHadEffect(world, final, edits) {
  const deletions = edits.filter(({ after, discarded }) => !isLive(after) && !discarded);
  if (!deletions.some((deletion) => timeOf(deletion) > final.updatedAt)) return;
  // After the purge, a child comes back with its project in whichever version a device still has.
  const wasUndone = (deletion) =>
    edits.some((edit) => isLive(edit.after) && edit.purged && timeOf(edit) >= timeOf(deletion));
  if (deletions.every(wasUndone)) return;
  const childIds = new Set(
    world.edits.filter(({ after }) => after.projectId === final.id).map(({ after }) => after.id),
  );
  const missedWork = (deletion) =>
    [...childIds].some((id) =>
      editsOf(world, id).some(
        (edit, _, all) =>
          edit.device !== deletion.device &&
          (beginsBeforeHeldTwin(deletion, edit) ||
            !knewOf(deletion, edit, [edit, ...all.filter((other) => timeOf(other) > timeOf(edit))])),
      ),
    );
  // A project that came back brings its children anew, and a deletion already on its way has not seen that.
  const cameBack = deletions.length > 1;
  check(!final.projectId && (deletions.some(missedWork) || cameBack), 'A deletion had no effect', () => ({
    final,
    edits: describe(edits),
  }));
  world.note('deletions that lost to unseen work');
}

/** Call it once every failed change has been discarded. */
export function checkNoWorkIsLost(world, onServer) {
  for (const id of new Set(world.edits.map(({ after }) => after.id))) {
    const [final, edits] = [onServer.get(id), editsOf(world, id)];
    const owed = edits.filter(({ discarded, purged }) => !discarded && !purged);
    if (!isLive(final)) {
      if (!(world.restored && world.refusedIds.has(id)))
        checkDeletionWasRight(world, final, edits, owed, onServer);
    } else if (!mayBeUndone(world, edits)) {
      checkFieldsStand(world, final, edits, owed);
      if (!(world.restored && edits[0].kind === 'projects')) checkDeletionsHadEffect(world, final, edits);
    }
  }
}
