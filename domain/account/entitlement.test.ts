import fc from 'fast-check';

import { ENTITLEMENT_SOURCES, isEntitled, mergeEntitlement } from './entitlement';

const entitlement = fc.record({
  active: fc.boolean(),
  expiresAt: fc.option(fc.nat(5)),
  trialUsed: fc.boolean(),
  source: fc.constantFrom(...ENTITLEMENT_SOURCES),
  updatedAt: fc.nat(5),
});

test.each([
  [{ active: true, expiresAt: 101 }, true],
  [{ active: true, expiresAt: 100 }, false],
  [{ active: true, expiresAt: null }, true],
  [{ active: false, expiresAt: 101 }, false],
])('at 100, %j gives %s', (held, expected) => expect(isEntitled(held, 100)).toBe(expected));

test('a device that merges the server’s answer with what it sent agrees with the server', () => {
  fc.assert(
    fc.property(entitlement, entitlement, (stored, sent) => {
      const answer = mergeEntitlement(stored, sent);
      expect(mergeEntitlement(answer, sent)).toEqual(answer);
      expect(answer.trialUsed).toBe(stored.trialUsed || sent.trialUsed);
    }),
    { numRuns: 1000 },
  );
});

test('a purchase beats a trial in either order, even from a clock that is behind', () => {
  const trial = { active: true, expiresAt: 9, trialUsed: true, source: 'trial', updatedAt: 2 };
  const purchase = { ...trial, expiresAt: 30, source: 'purchase', updatedAt: 1 };
  expect([mergeEntitlement(trial, purchase), mergeEntitlement(purchase, trial)]).toEqual([
    purchase,
    purchase,
  ]);
});

test('devices that keep sending purchases and expiries come to agree, and without an expiry on the latest end', () => {
  const paid = entitlement.filter(({ source }) => source === 'purchase' || source === 'expiry');
  fc.assert(
    fc.property(fc.array(paid, { minLength: 1, maxLength: 4 }), (sent) => {
      let [server] = sent;
      const devices = [...sent];
      for (let round = 0; round <= sent.length; round++) {
        for (const place of devices.keys())
          devices[place] = server = mergeEntitlement(server, devices[place]);
      }
      for (const device of devices) expect(device).toEqual(server);
      if (sent.some(({ source }) => source === 'expiry')) return;
      expect(server.expiresAt ?? Infinity).toBe(
        Math.max(...sent.map(({ expiresAt }) => expiresAt ?? Infinity)),
      );
    }),
    { numRuns: 1000 },
  );
});
