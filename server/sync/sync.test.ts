import { FIRST_PREFERENCES } from '@/domain/account/preferences';
import { DAY_MS } from '@/domain/time-units';
import { AFTER_EVERYTHING, syncResponseSchema } from '@/domain/wire/sync';
import { encodeUser } from '@/domain/wire/user';
import { NOON } from '@/testing/device/store';
import { aProject, aSession, aTask } from '@/testing/records';
import { ENGINES, iso, onWire, serverForSuite } from '@/testing/server/test-server';
import { syncSideBySide } from '@/testing/statistics/side-by-side';

const edited = (record, by, fields = {}) => ({ ...record, updatedAt: record.updatedAt + by, ...fields });
const deleted = (record, by) => edited(record, by, { deletedAt: record.updatedAt + by });
const many = (count, make) => Array.from({ length: count }, make);
const NOTHING = { projects: [], drafts: [], tasks: [], sessions: [] };

describe.each(ENGINES)('POST /sync on %s', (engine) => {
  const server = serverForSuite(engine);
  let account, project, task, session, cursor;

  beforeEach(async () => {
    account = await server.signUp();
    project = aProject();
    task = aTask(project);
    session = aSession(project);
    const { body } = await account.sync({ projects: [project], tasks: [task], sessions: [session] });
    cursor = { lastPulledAt: body.lastPulledAt };
  });

  test('returns every field as it was sent, with times in ISO 8601', async () => {
    const notes = `'); drop table records; -- "é" 🖋\n\\u0000 $1 ?`;
    const full = edited(session, 1, { notes, latitude: -33.123456789, longitude: 151.2, placeName: 'Café' });
    const { body } = await account.sync({ sessions: [full] }, cursor);
    expect(body.changes.sessions).toEqual([onWire(full)]);
    expect(body.changes.sessions[0].startAt).toBe('2027-01-06T09:00:00.000Z');
  });

  test.each([
    [undefined, 'Update this app to sync.'],
    [2, 'Update this app to sync.'],
    ['3', 'Update this app to sync.'],
    [4, 'The server must be updated'],
  ])('format %p is refused, with no row blamed and none stored', async (format, message) => {
    const { status, body } = await account.sync(
      { tasks: [edited(task, 1, { updatedAt: 'soon' })] },
      { format },
    );
    expect([status, body.message, body.refused]).toEqual([400, expect.stringContaining(message), undefined]);
    expect((await account.sync({}, cursor)).body).toMatchObject({ format: 3, changes: NOTHING });
  });

  describe('rule 1: the cursor is the server’s', () => {
    test('each row gets its own stamp, even when the clock stands still or goes back', async () => {
      expect(cursor.lastPulledAt).toBe(iso(NOON + 2));
      server.clock.now -= DAY_MS;
      expect((await account.sync({ tasks: [aTask(project)] }, cursor)).body.lastPulledAt).toBe(iso(NOON + 3));
      server.clock.now = NOON + DAY_MS;
      expect((await account.sync({ tasks: [aTask(project)] })).body.lastPulledAt).toBe(iso(NOON + DAY_MS));
    });

    test('a row with an old updatedAt is still pulled', async () => {
      const late = aSession(project, { updatedAt: 5 });
      await account.sync({ sessions: [late] });
      expect((await account.sync({}, cursor)).body.changes).toEqual({ ...NOTHING, sessions: [onWire(late)] });
    });

    test('two devices syncing at the same moment miss nothing', async () => {
      // The 201st is the session that was there before.
      expect(await syncSideBySide([account, await server.signIn(account.email)], project)).toEqual([
        201, 201,
      ]);
    });
  });

  describe('rule 2: last write wins', () => {
    test.each([
      ['an older write', -1],
      ['a tie', 0],
    ])('%s gets the winner back and does not move the cursor', async (_, by) => {
      const { body } = await account.sync({ sessions: [edited(session, by, { notes: 'lost' })] }, cursor);
      expect(body).toMatchObject({ ...cursor, changes: { sessions: [onWire(session)] } });
    });

    test('rows that date their facts are merged, and one that does not wins or loses whole', async () => {
      const dating = (name, by, fields) =>
        edited(session, by, {
          ...fields,
          factTimes: { others: iso(session.updatedAt), [name]: iso(session.updatedAt + by) },
        });
      const stored = async (row) => (await account.sync({ sessions: [row] }, cursor)).body.changes.sessions;
      await stored(dating('notes', 9, { notes: 'Later' }));
      const merged = [{ notes: 'Later', wordsAdded: 5, updatedAt: iso(session.updatedAt + 9) }];
      expect(await stored(dating('words', 3, { wordsAdded: 5 }))).toMatchObject(merged);
      expect(await stored(edited(session, 8, { wordsAdded: 8 }))).toMatchObject(merged);
      expect(await stored(edited(session, 10))).toEqual([onWire(edited(session, 10))]);
    });

    test('a losing write is settled before it could be refused', async () => {
      const { status, body } = await account.sync({ tasks: [edited(task, -1, { title: '' })] }, cursor);
      expect([status, body.changes.tasks]).toEqual([200, [onWire(task)]]);
    });

    test('the later of two versions in one push is kept', async () => {
      const versions = [2, 3, 1].map((by) => edited(task, by, { title: `Version ${by}` }));
      expect((await account.sync({ tasks: versions })).body.changes.tasks).toEqual([onWire(versions[1])]);
    });
  });

  describe('rule 4: refusals', () => {
    test('name every bad row with its reason, and nothing is applied', async () => {
      const [untitled, backwards] = [aProject({ title: ' ' }), aSession(project, { endAt: 1 })];
      const { status, body } = await account.sync(
        { projects: [untitled], tasks: [aTask(project)], sessions: [backwards] },
        { user: encodeUser({ ...FIRST_PREFERENCES, weekStart: 'sun', weekStartUpdatedAt: NOON }) },
      );
      expect(status).toBe(422);
      expect(body.refused).toEqual([
        { id: untitled.id, reason: 'Title is required.' },
        { id: backwards.id, reason: 'End must be after the start.' },
      ]);
      expect((await account.sync({}, cursor)).body).toMatchObject({
        changes: NOTHING,
        user: { weekStart: 'mon' },
      });
    });

    test('never include a tombstone', async () => {
      const tasks = [{ ...deleted(task, 1), title: '' }, deleted(aTask(project, { title: '' }), 1)];
      const { status, body } = await account.sync(
        { tasks, sessions: [deleted(aSession(aProject()), 1)] },
        cursor,
      );
      expect([status, body.changes.tasks]).toEqual([200, [onWire(deleted(task, 1))]]);
    });

    test('include an id that another kind of record has', async () => {
      const { body } = await account.sync({ tasks: [edited(aTask(project, { id: session.id }), 1)] });
      expect(body.refused).toEqual([{ id: session.id, reason: 'Its id belongs to another kind of record.' }]);
    });
  });

  describe('rule 5: deleting a project', () => {
    test('tombstones its children with new stamps and their own updatedAt', async () => {
      const tombstone = deleted(project, 9);
      const { body } = await account.sync({ projects: [tombstone] }, cursor);
      const { deletedAt } = tombstone;
      expect(body.changes).toEqual(
        onWire({
          projects: [tombstone],
          drafts: [],
          tasks: [{ ...task, deletedAt }],
          sessions: [{ ...session, deletedAt }],
        }),
      );
      expect(body.lastPulledAt).toBe(iso(NOON + 5));
    });

    test('loses to a child that the device has not pulled, whatever its date', async () => {
      const unseen = aSession(project, { updatedAt: Date.parse('1999-01-01') });
      await account.sync({ sessions: [unseen] });
      const { body } = await account.sync({ projects: [deleted(project, 400 * DAY_MS)] }, cursor);
      expect(body.changes).toEqual(onWire({ ...NOTHING, projects: [project], sessions: [unseen] }));
    });

    test('takes a child that the device has pulled, whatever its date', async () => {
      const { lastPulledAt } = (await account.sync({ sessions: [edited(session, 400 * DAY_MS)] })).body;
      const { body } = await account.sync({ projects: [deleted(project, 9)] }, { lastPulledAt });
      expect(body.changes.sessions).toMatchObject([{ deletedAt: iso(project.updatedAt + 9) }]);
    });

    test('tombstones at most a page of children in a call, and says that more is coming', async () => {
      await account.sync({ tasks: many(500, () => aTask(project)) });
      await account
        .sync({ projects: [deleted(project, 9)] }, AFTER_EVERYTHING)
        .then(({ body }) => expect(body.hasMore).toBe(true));
      const live = server.db
        .selectFrom('records')
        .select('id')
        .where('userId', '=', account.user.id)
        .where('deletedAt', 'is', null);
      expect(await live.execute()).toHaveLength(2);
      await account.everything();
      expect(await live.execute()).toEqual([]);
    });

    test('that no device saw to its end is finished by maintenance', async () => {
      await account.sync({ tasks: many(500, () => aTask(project)) });
      await account.sync({ projects: [deleted(project, 9)] }, AFTER_EVERYTHING);
      for (const days of [0, 31]) {
        server.clock.now += days * DAY_MS;
        await server.runMaintenance();
      }
      expect(await account.everything()).toEqual(NOTHING);
    });

    test('loses to a later edit, which brings back only the children that went with it', async () => {
      await account.sync({ tasks: [deleted(task, 1)] });
      expect(
        (await account.sync({ projects: [deleted(project, 2)] }, cursor)).body.changes.sessions,
      ).toMatchObject([{ deletedAt: expect.any(String) }]);
      await account.sync({ projects: [edited(project, 3)] });
      expect(await account.everything()).toEqual(
        onWire({
          ...NOTHING,
          projects: [edited(project, 3)],
          tasks: [deleted(task, 1)],
          sessions: [session],
        }),
      );
    });

    test('spares a session that the same push moves to another project', async () => {
      const other = aProject();
      const moved = edited(session, 1, { projectId: other.id });
      await account.sync({ projects: [deleted(project, 2), other], sessions: [moved] }, cursor);
      expect(await account.everything()).toMatchObject({
        tasks: [{ deletedAt: expect.any(String) }],
        sessions: [onWire(moved)],
      });
    });

    test('refuses live children from then on, as for a project it has never seen', async () => {
      await account.sync({ projects: [deleted(project, 1)] }, cursor);
      const sessions = [aSession(project), aSession(aProject()), aSession(task)];
      const { body } = await account.sync({ sessions });
      expect(body.refused.map(({ id }) => id)).toEqual(sessions.map(({ id }) => id));
    });
  });

  describe('rule 6: pages', () => {
    test('hold 500 rows', async () => {
      await account.sync({ tasks: many(500, () => aTask(project)) });
      const first = (await account.sync()).body;
      const second = (await account.sync({}, { lastPulledAt: first.lastPulledAt })).body;
      expect(
        [first, second].map(({ changes, hasMore }) => [Object.values(changes).flat().length, hasMore]),
      ).toEqual([
        [500, true],
        [3, false],
      ]);
    });

    test('bring the longest notes down a few at a time', async () => {
      const longest = () => ({
        sessions: many(8, () => aSession(project, { notes: '\u0001'.repeat(5000) })),
      });
      await account.sync(longest());
      const { status, body } = await account.sync(longest(), cursor);
      expect([status, body.hasMore]).toEqual([200, true]);
      expect(JSON.stringify(body).length).toBeLessThan(300_000);
    });

    test('refuse a 501st change', async () => {
      const { status, body } = await account.sync({
        projects: [project],
        tasks: many(500, () => aTask(project)),
      });
      expect([status, body.message]).toEqual([400, 'A sync can carry at most 500 changes.']);
    });
  });

  describe('rule 7: purging', () => {
    let stamp;
    beforeEach(async () => {
      stamp = (await account.sync({ tasks: [deleted(task, 1)] })).body.lastPulledAt;
    });
    const purgeAfter = (ms) => {
      server.clock.now = Date.parse(stamp) + ms;
      return server.runMaintenance();
    };

    test('waits 30 days by the server’s stamp', async () => {
      await purgeAfter(30 * DAY_MS);
      expect((await account.sync()).body).toMatchObject({
        purgedThrough: null,
        changes: { tasks: [{ id: task.id }] },
      });
      await purgeAfter(30 * DAY_MS + 1);
      expect((await account.sync()).body.purgedThrough).toBe(stamp);
      expect(await account.everything()).toEqual(
        onWire({ ...NOTHING, projects: [project], sessions: [session] }),
      );
    });

    test('keeps the id and the time: an earlier version is refused, and a later one taken', async () => {
      await purgeAfter(31 * DAY_MS);
      expect((await account.sync({ tasks: [task] })).body.refused).toEqual([
        { id: task.id, reason: 'It was deleted on another device more than 30 days ago.', purged: true },
      ]);
      expect((await account.sync({ tasks: [deleted(task, 1)] })).body.changes.tasks).toEqual([]);
      expect((await account.sync({ tasks: [edited(task, 2)] })).body.changes.tasks).toEqual([
        onWire(edited(task, 2)),
      ]);
    });

    test('can purge an id a second time', async () => {
      await purgeAfter(31 * DAY_MS);
      await account.sync({ tasks: [edited(task, 2)] });
      await account.sync({ tasks: [deleted(task, 3)] });
      await purgeAfter(62 * DAY_MS);
      expect((await account.sync({ tasks: [edited(task, 2)] })).body.refused).toMatchObject([
        { purged: true },
      ]);
    });

    test('waits for a project’s children to come back, however many pages they take', async () => {
      for (let page = 0; page < 3; page++)
        await account.sync({ sessions: many(400, () => aSession(project)) });
      await account.sync({ projects: [deleted(project, 9)] }, AFTER_EVERYTHING);
      await account.everything();
      // The call brings back one page, and its device stays for no more.
      server.clock.now += 31 * DAY_MS;
      await account.sync({ projects: [edited(project, 10)] }, AFTER_EVERYTHING);
      await server.runMaintenance();
      const { sessions } = await account.everything();
      expect(sessions.filter(({ deletedAt }) => deletedAt === null)).toHaveLength(1201);
    });

    test('makes only a device that missed the tombstone start over', async () => {
      await purgeAfter(31 * DAY_MS);
      const answerTo = async (sent) => (await account.sync({}, sent)).body;
      expect(await answerTo(cursor)).toMatchObject({
        startOver: true,
        changes: { sessions: [{ id: session.id }] },
      });
      for (const sent of [
        { lastPulledAt: stamp },
        { ...cursor, purgedThrough: stamp },
        { lastPulledAt: null },
      ]) {
        expect((await answerTo(sent)).startOver).toBe(false);
      }
    });
  });

  describe('rule 11: checkpoints', () => {
    test('one that the server lacks starts the device over, and its push waits', async () => {
      const { body } = await account.sync(
        { tasks: [edited(task, 1)] },
        { ...cursor, checkpoint: aProject().id },
      );
      expect(body).toMatchObject({ startOver: true, changes: { tasks: [onWire(task)] } });
    });

    test('the last 5,000 are kept', async () => {
      const { checkpoint } = (await account.sync()).body;
      const startsOver = async () => (await account.sync({}, { ...cursor, checkpoint })).body.startOver;
      const skipped = { userId: account.user.id, id: aProject().id, number: 4999, stamp: 0, createdAt: NOON };
      await server.db.insertInto('checkpoints').values(skipped).execute();
      await account.sync({ tasks: [edited(task, 1)] });
      expect(await startsOver()).toBe(false);
      await account.sync({ tasks: [edited(task, 2)] });
      expect(await startsOver()).toBe(true);
    });
  });

  describe.each([2150, 2200, 12_000])('after a write with the clock in %i', (year) => {
    beforeEach(async () => {
      server.clock.now = Date.UTC(year, 0);
      const { body } = await account.sync({ tasks: [edited(task, 1)] }, cursor);
      cursor = { lastPulledAt: body.lastPulledAt };
      server.clock.now = NOON;
    });

    test('later work is still pulled', async () => {
      const { body } = await account.sync({ sessions: [edited(session, 1)] }, cursor);
      expect(syncResponseSchema.parse(body).changes).toEqual({ ...NOTHING, sessions: [edited(session, 1)] });
    });

    test('tombstones still last 30 days', async () => {
      await account.sync({ tasks: [deleted(task, 2)] });
      const tasksAfter = async (days) => {
        server.clock.now = NOON + days * DAY_MS;
        await server.runMaintenance();
        return (await account.everything()).tasks.length;
      };
      expect([await tasksAfter(29), await tasksAfter(31)]).toEqual([1, 0]);
    });
  });

  test('one account can neither read nor change another’s rows, even with their ids', async () => {
    const before = await account.everything();
    const other = await server.signUp();
    expect((await other.sync({ tasks: [edited(task, -1)] })).status).toBe(422);
    expect((await other.sync({ sessions: [deleted(session, -1)] })).body.changes.projects).toEqual([]);
    const own = edited(project, -1, { title: 'Mine', userId: account.user.id });
    expect((await other.sync({ projects: [own] })).body.changes.projects).toMatchObject([{ title: 'Mine' }]);
    await other.sync({ projects: [deleted(project, 5)], tasks: [deleted(task, 5)] });
    server.clock.now += 31 * DAY_MS;
    await server.runMaintenance();
    expect(await account.everything()).toEqual(before);
    expect((await account.sync({ tasks: [edited(task, 1)] })).status).toBe(200);
  });
});
