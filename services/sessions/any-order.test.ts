import fc from 'fast-check';

import { isoOfDay } from '@/domain/calendar';
import { DAY_MS, HOUR_MS } from '@/domain/time-units';
import { openDevices } from '@/testing/device/synced-device';
import { openSessionForm, readProject } from '@/testing/forms/session-form';
import { fillInTruly } from '@/testing/forms/true-writer';
import { aProject } from '@/testing/records';
import { startTestServer } from '@/testing/server/test-server';

const FIRST_COUNT = 20_000;
const PASTED_WORDS = 9000;
const RUNS = Number(process.env.PROPERTY_RUNS ?? 10);
const TIMEOUT_MS = 4000 * RUNS;
/** The project is created on a day of its own, with two days of sittings before it and three after. */
const CREATED_DAYS_AGO = 3;
let server;
let devices;

beforeAll(async () => {
  server = await startTestServer('SQLite');
  devices = await openDevices(server, 3);
});
afterAll(() => server.close());

const yesterday = () => Math.floor(server.clock.now / DAY_MS) - 1;

async function syncAll(some = devices) {
  for (const device of [...some, ...some.slice(0, -1)]) await device.sync();
}

async function newProject(startCount, on = devices) {
  const createdAt = (yesterday() - CREATED_DAYS_AGO) * DAY_MS + 12 * HOUR_MS;
  const project = aProject({ startCount, createdAt, updatedAt: server.clock.now });
  await devices[0].save('projects', project);
  for (const device of on) await device.sync();
  return project.id;
}

const sitting = fc.record({
  daysAgo: fc.constantFrom(0, 0, 1, 1, 2, 2, 4, 5),
  change: fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: -900, max: 1500 }) },
    { weight: 1, arbitrary: fc.constant(0) },
  ),
  closes: fc.boolean(),
  event: fc.constantFrom(null, null, null, null, 'paste', 'draft'),
  timing: fc.constantFrom('clock', 'length', 'none'),
  turn: fc.nat(),
  device: fc.nat(),
  syncsFirst: fc.boolean(),
  mistake: fc.constantFrom(null, null, null, 'count', 'day', 'twice', 'project', 'stray'),
});
const sittings = fc.array(sitting, { minLength: 1, maxLength: 9, size: 'max' });

/** In the order in which they truly happened, an hour apart, with the manuscript's count after each. */
function historyOf(some) {
  let [count, draft] = [FIRST_COUNT, 1];
  return [...some]
    .sort((a, b) => b.daysAgo - a.daysAgo)
    .map((each, place) => {
      const inStartCount = each.daysAgo > CREATED_DAYS_AGO;
      const event = inStartCount ? null : each.event;
      if (event === 'draft') [count, draft] = [0, draft + 1];
      if (event === 'paste') count += PASTED_WORDS;
      const change = count + each.change > 0 ? each.change : 1 - each.change;
      count += change;
      const closes = each.closes || event !== null;
      const day = yesterday() - each.daysAgo;
      return { ...each, place, day, closes, change, count, draft, inStartCount, pasted: event === 'paste' };
    });
}

const inTurn = (history) => [...history].sort((a, b) => a.turn - b.turn);

/** A writer with a book that has this history, and an essay that sessions get mixed up with. */
async function writerOf(history, deviceCount = 1) {
  const own = devices.slice(0, deviceCount);
  const essayId = await newProject(0, []);
  const projectId = await newProject(
    history.findLast((each) => each.inStartCount)?.count ?? FIRST_COUNT,
    own,
  );
  const deviceOf = (entry) => devices[entry.device % deviceCount];
  const open = (device, which) => {
    server.clock.now += 1000;
    return openSessionForm(device.store, which);
  };

  /** Checks that the foot of the form told the truth. */
  async function save(device, form) {
    const { outcome } = form.read().counting;
    const session = await form.save();
    await expectOutcome(device, session.projectId, outcome);
    return session;
  }
  const enter = async (device, which, entry, cameFirst) =>
    save(device, fillInTruly((await open(device, which)).type({ projectId }), entry, history, cameFirst));
  const logCount = async (device, id, { day }, count) => {
    const form = await open(device, { projectId: id });
    const fields = { timeBy: 'minutes', day: isoOfDay(day), wordsEnd: String(count), notes: 'Astray' };
    return save(device, form.type(fields));
  };

  return {
    projectId,
    own,
    deviceOf,
    enter,
    async enterWithMistake(entry) {
      const device = deviceOf(entry);
      const wrong = {
        count: { count: entry.count + 810, change: entry.change + 810 },
        day: { day: entry.day - (entry.daysAgo === CREATED_DAYS_AGO - 1 ? -1 : 1) },
      }[entry.mistake];
      entry.saved =
        entry.mistake === 'project'
          ? await logCount(device, essayId, entry, entry.count)
          : await enter(device, { projectId }, { ...entry, ...wrong });
      if (entry.mistake === 'twice') entry.extra = await enter(device, { projectId }, entry);
      if (entry.mistake === 'stray' && !entry.inStartCount)
        entry.extra = await logCount(device, projectId, entry, entry.count + 40);
    },
    async correct(entry) {
      const device = deviceOf(entry);
      if (!entry.extra) return enter(device, { id: entry.saved.id }, entry);
      const form = await open(device, { id: entry.extra.id });
      if (entry.mistake === 'stray') return save(device, form.type({ projectId: essayId }));
      return expectOutcome(device, projectId, await form.remove());
    },
    async expectTheTruth() {
      await syncAll(own);
      // Within the start count, nothing says what the first closing count followed.
      const unknown = history.find(({ inStartCount, closes }) => inStartCount && closes);
      for (const { store } of own) {
        const { total, sessions, project } = await readProject(store, projectId);
        const changes = [...sessions]
          .sort((a, b) => a.noteStart - b.noteStart)
          .map(({ wordsAdded, changeUnknown }) => (changeUnknown ? null : wordsAdded));
        expect({ total, changes, drafts: project.drafts.length + 1 }).toEqual({
          total: history.at(-1).count,
          changes: history.map((entry) => (entry === unknown ? null : entry.change)),
          drafts: history.at(-1).draft,
        });
      }
    },
    // What was logged in one run must not set what is a leap in the next.
    async leave() {
      for (const id of [projectId, essayId]) await devices[0].remove('projects', { id });
    },
  };
}

async function expectOutcome({ store }, projectId, { total, knockOns }) {
  const shown = await readProject(store, projectId);
  expect(shown.total).toBe(total);
  for (const { session, change } of knockOns)
    expect(shown.sessions.find(({ id }) => id === session.id).wordsAdded).toBe(change ?? 0);
}

function forAnyHistory(mostDevices, adjust, live) {
  const property = fc.asyncProperty(
    sittings,
    fc.integer({ min: 1, max: mostDevices }),
    async (some, deviceCount) => {
      const history = historyOf(some.map((each) => ({ ...each, ...adjust(each) })));
      const writer = await writerOf(history, deviceCount);
      try {
        await live(writer, history);
        await writer.expectTheTruth();
      } finally {
        await writer.leave();
      }
    },
  );
  return () => fc.assert(property, { numRuns: RUNS });
}

/** Two changes with no clock are not asked about, so a count that is logged later may find no place between. */
const ordered = ({ closes, timing }) => ({ closes: closes || timing !== 'clock' });

test(
  'entered in order, a history needs no correction',
  forAnyHistory(
    1,
    () => ({}),
    async ({ enter, projectId }, history) => {
      for (const entry of history) await enter(devices[0], { projectId }, entry);
    },
  ),
  TIMEOUT_MS,
);

test(
  'entered in any order, on devices that sync in between, it needs none',
  forAnyHistory(3, ordered, async ({ enter, deviceOf, projectId }, history) => {
    for (const entry of inTurn(history)) {
      await deviceOf(entry).sync();
      await enter(deviceOf(entry), { projectId }, entry);
      await deviceOf(entry).sync();
    }
  }),
  TIMEOUT_MS,
);

test(
  'a wrong count, a wrong project or a double entry is put right by correcting it alone',
  forAnyHistory(
    1,
    (each) => ({ ...ordered(each), mistake: each.mistake === 'day' ? null : each.mistake }),
    async ({ enterWithMistake, correct }, history) => {
      for (const entry of inTurn(history)) await enterWithMistake(entry);
      for (const entry of inTurn(history).filter(({ mistake }) => mistake)) await correct(entry);
    },
  ),
  TIMEOUT_MS,
);

test(
  'with any mistakes, on one to three offline devices, it ends right once the writer has gone over it',
  forAnyHistory(
    3,
    () => ({}),
    async ({ enter, enterWithMistake, correct, deviceOf, own, projectId }, history) => {
      for (const entry of inTurn(history)) {
        if (entry.syncsFirst) await deviceOf(entry).sync();
        await enterWithMistake(entry);
      }
      for (const entry of inTurn(history).filter(({ mistake }) => mistake)) await correct(entry);
      await syncAll(own);

      // Devices that were apart may have begun one draft at two sessions, or two drafts as one.
      for (const draft of (await readProject(devices[0].store, projectId)).project.drafts)
        await devices[0].remove('drafts', draft);
      // Nor could they ask about each other's sessions. So the writer goes over the order:
      // first the sessions with a clock, then the closing counts, then the changes.
      const rank = ({ timing, closes }) => (timing === 'clock' ? 0 : closes ? 1 : 2);
      const checked = new Set();
      for (const entry of [...history].sort((a, b) => rank(a) - rank(b))) {
        const cameFirst = (other) => checked.has(other.id) && other.place < entry.place;
        await enter(devices[0], { id: entry.saved.id }, { ...entry, draft: 1 }, cameFirst);
        checked.add(entry.saved.id);
      }
      // Then, in order, what each count means.
      for (const entry of history)
        await enter(devices[0], { id: entry.saved.id }, { ...entry, afresh: true });
    },
  ),
  TIMEOUT_MS,
);

test.each([
  ['today', 1],
  ['yesterday', 0],
])('two offline devices that end %s on 1,600 and then on 2,000 agree on 2,000', async (_, days) => {
  const projectId = await newProject(1000);
  for (const [index, wordsEnd] of ['1,600', '2,000'].entries()) {
    server.clock.now += 5000;
    const form = await openSessionForm(devices[index].store, { projectId });
    await form.type({ timeBy: 'minutes', day: isoOfDay(yesterday() + days), wordsEnd }).save();
  }
  await syncAll();
  for (const { store } of devices) {
    expect(await readProject(store, projectId)).toMatchObject({ total: 2000, changes: [600, 400] });
  }
});

test('two offline devices that back-fill words of the start count leave the total at it', async () => {
  const projectId = await newProject(10_000);
  for (const [index, added] of ['500', '800'].entries()) {
    const form = await openSessionForm(devices[index].store, { projectId });
    form.type({ day: isoOfDay(yesterday() - 5 + index), countBy: 'change', added });
    expect(form.read().save.askAbout).toBe(10_000);
    await form.type({ inStartCount: true }).save();
  }
  await syncAll();
  for (const { store } of devices) {
    expect(await readProject(store, projectId)).toMatchObject({ total: 10_000, changes: [500, 800] });
  }
});

test.each(['corrected', 'deleted'])(
  'a count %s on one device stays so when another takes its jump',
  async (fate) => {
    const projectId = await newProject(10_000);
    const open = (index, which) => {
      server.clock.now += 5000;
      return openSessionForm(devices[index].store, which);
    };
    const jump = async (index, daysAgo, wordsEnd) =>
      (await open(index, { projectId }))
        .type({ day: isoOfDay(yesterday() - daysAgo), wordsEnd })
        .tap('Not all written in this session')
        .save();
    const { id } = await jump(0, 0, '90,500');
    await syncAll();
    const form = await open(0, { id });
    await (fate === 'deleted' ? form.remove() : form.type({ wordsEnd: '90,900' }).save());
    await jump(1, 1, '90,000');
    await syncAll();
    for (const { store } of devices)
      expect((await readProject(store, projectId)).total).toBe(fate === 'deleted' ? 90_000 : 90_900);
    await devices[0].remove('projects', { id: projectId });
    await syncAll();
  },
);
