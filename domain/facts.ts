import { byKind, RECORD_FIELDS, type Kind, type RecordInput, type Records } from './records';

/** Fields that state one fact together: two devices' halves of it would make a third, perhaps an invalid one. */
const JOINT_FACTS: { [K in Kind]: Record<string, (keyof Records[K])[]> } = {
  projects: { start: ['startCount', 'startCountAt'] },
  drafts: { start: ['startCount', 'startedAt'], aim: ['goal', 'targetWords'] },
  tasks: { done: ['done', 'doneAt'] },
  sessions: {
    project: ['projectId', 'taskId'],
    time: ['timing', 'startAt', 'endAt', 'pausedSeconds', 'countedAt', 'timeZone'],
    words: ['wordsStart', 'wordsEnd', 'wordsAdded', 'wordsCut', 'countJumped'],
    position: ['latitude', 'longitude'],
  },
};

export interface Fact {
  name: string;
  fields: string[];
}

function listFacts(kind: Kind): Fact[] {
  const joint = Object.entries(JOINT_FACTS[kind]).map(([name, fields]): Fact => ({ name, fields }));
  const taken = ['id', 'updatedAt', 'deletedAt', ...joint.flatMap(({ fields }) => fields)];
  const single = Object.keys(RECORD_FIELDS[kind]).filter((field) => !taken.includes(field));
  return [...joint, ...single.map((name) => ({ name, fields: [name] }))];
}

/** What an edit changes, and sync merges, as a whole. A field that is not joined to others is a fact by itself. */
export const FACTS = byKind(listFacts);

type Fields = Record<string, unknown>;

/** The change of a session that follows is worked out, so saving it afresh says nothing new. */
const stated = (record: Fields): Fields =>
  record.wordsStart === null && record.wordsEnd !== null ? { ...record, wordsAdded: null } : record;

export function changedFacts(kind: Kind, before: Fields, after: Fields): Fact[] {
  const [was, is] = [stated(before), stated(after)];
  return FACTS[kind].filter(({ fields }) => fields.some((field) => was[field] !== is[field]));
}

export const fieldsOf = (record: Fields, facts: Fact[]) =>
  Object.fromEntries(facts.flatMap(({ fields }) => fields.map((field) => [field, record[field]])));

/** The fields of each fact that differs: all that a form may write over what has arrived since it opened. */
export function changesByFact<K extends Kind, Input extends RecordInput<Records[K]>>(
  kind: K,
  before: Input,
  after: Input,
) {
  return fieldsOf(after, changedFacts(kind, before, after)) as Partial<Input>;
}
