/** Writers whose true habits are known, to judge the findings by. docs/development/findings.md describes them. */
import { weekdayOf } from '../../domain/calendar';
import { PHASES, type Phase } from '../../domain/phases';
import type { SessionFacts } from '../../domain/records';
import { byCountOrder } from '../../domain/sessions/counts';
import { workOutManuscript, type CountedSession } from '../../domain/sessions/manuscript';
import { findingsOf, type Finding, type FindingFactor } from '../../domain/statistics/findings';
import { tallySessions } from '../../domain/statistics/tally';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time-units';
import { seededChance, type Chance } from '../../scripts/sample-chance';

/** A factor of about 1 that varies by `spread`. */
type Noise = (chance: Chance, spread: number) => number;

const logNormal: Noise = (chance, spread) => Math.exp(spread * chance.normal());

interface Kind {
  noise: Noise;
  /** From session to session, in percent; each writer has one value in this range. */
  spread: readonly [number, number];
  sessionsADay: readonly [number, number];
  places: number;
  phases: readonly Phase[];
  /** All of a day's sessions share their time of day and their place. */
  oneSitting?: boolean;
  /** The place mostly follows from the time of day. */
  placeByTime?: boolean;
  /** Each session stops at this many words. */
  quota?: number;
  /** Starts at many hours, so that a long session can cross into the next time of day. */
  anyHour?: boolean;
  /** Gives closing counts, and leaves this part of them blank, by time of day. */
  blanks?: readonly number[];
}

const PLAIN: Kind = {
  noise: logNormal,
  spread: [25, 45],
  sessionsADay: [1, 2],
  places: 4,
  phases: ['writing'],
};

export const WRITERS = {
  plain: PLAIN,
  'always 45%': { ...PLAIN, spread: [45, 45] },
  'bell-shaped': { ...PLAIN, noise: (chance, spread) => 1 + spread * chance.normal() },
  'heavy tails': {
    ...PLAIN,
    noise: (chance, spread) => logNormal(chance, spread * (chance.happens(0.05) ? 4 : 1)),
  },
  'sessions with no words': {
    ...PLAIN,
    noise: (chance, spread) => (chance.happens(0.05) ? 0 : logNormal(chance, spread)),
  },
  'blank counts': { ...PLAIN, blanks: [1 / 3, 0.05, 0.05, 0.05] },
  'several a day': { ...PLAIN, sessionsADay: [2, 5] },
  'one long sitting': { ...PLAIN, sessionsADay: [2, 5], oneSitting: true },
  'word quota': { ...PLAIN, quota: 500 },
  'word quota, any hour': { ...PLAIN, quota: 1000, anyHour: true },
  'many places': { ...PLAIN, places: 25 },
  'place by time': { ...PLAIN, placeByTime: true },
  'four phases': { ...PLAIN, phases: PHASES },
} satisfies Record<string, Kind>;

export type WriterKind = keyof typeof WRITERS;

/** Each is about a quarter of the sessions. */
export const FAST_GROUPS: Record<FindingFactor, string> = {
  timeOfDay: 'morning',
  dayType: 'weekend',
  place: 'Place 0',
};
const FIRST_HOURS = [6, 12, 17, 23];
/** The first quarter is the morning, for a session of an hour or so. */
const anyHourIn = (quarter: number, chance: Chance) =>
  quarter === 0 ? chance.between(6, 10) : chance.between(12, 21);

type Simulated = SessionFacts & CountedSession;

/** Turns the changes into closing counts, some of them left blank, and works them out as the app does. */
function withBlankCounts(
  sessions: Simulated[],
  isBlank: (session: Simulated) => boolean,
): readonly SessionFacts[] {
  let count = 0;
  const counted = sessions.toSorted(byCountOrder).map((session) => {
    count += session.wordsAdded;
    return { ...session, wordsAdded: 0, wordsEnd: isBlank(session) ? null : count };
  });
  counted.sort((a, b) => a.startAt - b.startAt);
  return workOutManuscript({ startCount: 0, startCountAt: null, drafts: [] }, counted).sessions;
}

/** `count` sessions in each of the writer's phases. With `faster`, that group's drafting is 40% faster. */
export function simulatedSessions(
  name: WriterKind,
  count: number,
  seed: number,
  faster?: FindingFactor,
): readonly SessionFacts[] {
  const kind: Kind = WRITERS[name];
  const chance = seededChance(seed);
  const spread = chance.between(...kind.spread) / 100;
  const setting = () => {
    const time = chance.between(0, 3);
    const anywhere = chance.happens(0.25) ? 0 : chance.between(1, kind.places - 1);
    return { time, place: `Place ${kind.placeByTime && chance.happens(0.7) ? time : anywhere}` };
  };
  const sessions: Simulated[] = [];
  const total = count * kind.phases.length;
  for (let day = 19_000 + chance.between(0, 6); sessions.length < total; day += chance.happens(0.8) ? 1 : 2) {
    const dayFactor = logNormal(chance, 0.15);
    const sitting = setting();
    for (let left = chance.between(...kind.sessionsADay); left > 0 && sessions.length < total; left--) {
      const { time, place } = kind.oneSitting ? sitting : setting();
      const phase = kind.phases[sessions.length % kind.phases.length]!;
      const isFast = {
        timeOfDay: time === 0,
        dayType: weekdayOf(day) % 6 === 0,
        place: place === FAST_GROUPS.place,
      };
      const factor =
        dayFactor * kind.noise(chance, spread) * (faster && isFast[faster] && phase === 'writing' ? 1.4 : 1);
      const minutes =
        phase === 'research'
          ? 50 * factor
          : kind.quota
            ? (60 * kind.quota) / (800 * factor)
            : chance.between(15, 120);
      const words = Math.round((800 * factor * minutes) / 60);
      const hour = kind.anyHour ? anyHourIn(time, chance) : FIRST_HOURS[time]!;
      const startAt = day * DAY_MS + hour * HOUR_MS + chance.between(0, 55) * MINUTE_MS;
      sessions.push({
        id: String(sessions.length),
        countedAt: null,
        countJumped: false,
        wordsStart: null,
        wordsEnd: null,
        phase,
        timing: 'clock',
        startAt,
        wallStart: startAt,
        endAt: startAt + Math.round(minutes * MINUTE_MS),
        pausedSeconds: 0,
        wordsAdded: phase === 'research' || phase === 'editing' ? 0 : words,
        wordsCut: null,
        wordsRevised: phase === 'editing' ? 3 * words : null,
        placeName: place,
        latitude: null,
        longitude: null,
      });
    }
  }
  const { blanks } = kind;
  if (!blanks) return sessions;
  const timeOf = ({ startAt }: Simulated) => FIRST_HOURS.indexOf(Math.floor((startAt % DAY_MS) / HOUR_MS));
  return withBlankCounts(sessions, (session) => chance.happens(blanks[timeOf(session)]!));
}

export function findingsIn(sessions: readonly SessionFacts[]): Finding[] {
  const found = findingsOf(tallySessions(sessions, { timeZone: 'UTC', dayEndHour: 0 }));
  return PHASES.flatMap((phase) => found[phase].findings);
}

function rateOf(writers: number, happens: (seed: number) => boolean): number {
  return Array.from({ length: writers }, (_, seed) => seed).filter(happens).length / writers;
}

/** The part of the writers, whose pace depends on nothing, who are given any finding. */
export function falseRate(kind: WriterKind, count: number, writers: number): number {
  return rateOf(
    writers,
    (seed) => findingsIn(simulatedSessions(kind, count, seed * 1000 + count)).length > 0,
  );
}

/** The part of the writers, with 200 sessions and one group 40% faster, who are given that finding. */
export function foundRate(kind: WriterKind, faster: FindingFactor, writers: number): number {
  return rateOf(writers, (seed) =>
    findingsIn(simulatedSessions(kind, 200, seed, faster)).some(
      ({ phase, group, ratio }) => phase === 'writing' && group === FAST_GROUPS[faster] && (ratio ?? 0) > 1,
    ),
  );
}
