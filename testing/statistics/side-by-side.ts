import { aSession } from '../records';

/** Each sign-in pushes 100 sessions while the others do. Returns how many sessions each one ended up pulling. */
export async function syncSideBySide(signIns, project) {
  async function pushAll(signIn) {
    const seen = new Set();
    let lastPulledAt = null;
    async function sync(sessions) {
      const { body } = await signIn.sync({ sessions }, { lastPulledAt });
      for (const { id } of body.changes.sessions) seen.add(id);
      lastPulledAt = body.lastPulledAt;
      return seen.size;
    }
    for (let round = 0; round < 25; round++) await sync(Array.from({ length: 4 }, () => aSession(project)));
    return () => sync([]);
  }
  const lastPulls = await Promise.all(signIns.map(pushAll));
  return Promise.all(lastPulls.map((pull) => pull()));
}
