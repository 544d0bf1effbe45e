import { deviceTimeZone } from '@/domain/time-zones';

import { dateOf } from '../domain/calendar';
import { draftProgressOf } from '../domain/drafts/drafts';
import { PHASES } from '../domain/phases';
import { KINDS, RECORD_SCHEMAS } from '../domain/records';
import { workOutManuscript } from '../domain/sessions/manuscript';
import { logged } from '../testing/calendar';
import { SAMPLE_WRITERS } from '@/testing/statistics/sample-writers';
import { findingsIn } from '@/testing/statistics/simulated-writers';
import { sampleHistory, sampleNovel } from './sample-data';

const NOW = Date.parse('2027-01-06T18:00Z');

test.each([
  ...Object.entries(SAMPLE_WRITERS).map(([name, make]) => [name, () => make(NOW)]),
  ['history', () => sampleHistory(2000, NOW)],
])('the sample %s is valid, repeatable and has no id twice', (_, make) => {
  const sample = make();
  for (const kind of KINDS) {
    expect(sample[kind].map((record) => RECORD_SCHEMAS[kind].parse(record))).toEqual(sample[kind]);
  }
  const ids = KINDS.flatMap((kind) => sample[kind].map(({ id }) => id));
  expect(new Set(ids).size).toBe(ids.length);
  expect(make()).toEqual(sample);
});

test.each(['2027-01-06T05:00:10Z', '2027-01-06T18:00Z', '2027-03-15T03:59Z'])(
  'at %s the novel has every phase, ends today, and has a finished draft and a revision under way',
  (time) => {
    setTimeZone('America/New_York');
    const now = Date.parse(time);
    const sample = sampleNovel(now);
    const [novel] = sample.projects;
    const sessions = sample.sessions.filter(({ projectId }) => projectId === novel.id);
    expect(new Set(sessions.map(({ phase }) => phase))).toEqual(new Set(PHASES));
    expect(dateOf(sessions.at(-1).startAt, deviceTimeZone())).toBe(dateOf(now, deviceTimeZone()));
    expect(sessions.at(-1).startAt).toBeLessThanOrEqual(now);
    const [revision] = sample.drafts;
    expect(revision.targetWords).toBeGreaterThan(novel.targetWords);
    const { percent } = draftProgressOf(
      revision,
      workOutManuscript({ ...novel, drafts: [revision] }, sessions),
    );
    expect(percent).toBeGreaterThan(40);
    expect(percent).toBeLessThan(85);
  },
);

test.each([4, 5, 6, 7, 8, 9, 10])(
  'on %i January the novel shows what works for Writing and Editing',
  (date) => {
    setTimeZone('Australia/Sydney');
    const { projects, sessions } = sampleNovel(Date.UTC(2027, 0, date, date * 2));
    const own = sessions.filter(({ projectId }) => projectId === projects[0].id);
    expect(
      findingsIn(logged(own))
        .map(({ phase, group }) => `${phase}: ${group}`)
        .sort(),
    ).toEqual(['editing: City library', 'writing: Train', 'writing: morning']);
    expect(new Set(own.map(({ timing }) => timing)).size).toBe(3);
    expect(workOutManuscript({ ...projects[0], drafts: [] }, own).sessions).toMatchObject(own);
  },
);

test('the history has closing counts, notes and three zones', () => {
  const { sessions } = sampleHistory(200, NOW);
  expect(new Set(sessions.map(({ timeZone }) => timeZone)).size).toBe(3);
  expect(sessions.filter(({ wordsEnd, notes }) => wordsEnd !== null && notes).length).toBeGreaterThan(20);
});
