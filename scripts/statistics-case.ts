/** The file format of fixtures/statistics/: a project and its sessions in, every figure out. */
import { z } from 'zod';

import { preferenceFields } from '../domain/account/preferences';
import { WEEK_STARTS, calendarAt, isoOfDay, type Day } from '../domain/calendar';
import { instant, wholeNumberBetween } from '../domain/field-rules';
import { byPhase } from '../domain/phases';
import { projectSchema, sessionFields, timingProblem } from '../domain/records';
import { withWallStart } from '../domain/sessions/days';
import { workOutManuscript } from '../domain/sessions/manuscript';
import { findingsOf } from '../domain/statistics/findings';
import type { PhaseStatistics } from '../domain/statistics/phase-statistics';
import { projectStatisticsOf } from '../domain/statistics/project-statistics';
import { tallySessions } from '../domain/statistics/tally';
import { secondsOf } from '../domain/statistics/totals';
import { isKnownZone } from '../domain/time-zones';

const WEEKDAY_KEYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

const TIME_HINT = 'Give a time with its offset, such as 2027-01-06T09:00:00Z.';
const time = z
  .string(TIME_HINT)
  .overwrite((text) => text.replace(' ', 'T'))
  .pipe(
    z.union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })], TIME_HINT),
  )
  .transform(Date.parse)
  .pipe(instant('The time'));

const timeZone = z.string('Name a time zone, such as Europe/London.').refine(isKnownZone, {
  error: ({ input }) => `"${input}" is not a time zone. Use a name such as Europe/London.`,
});

const project = projectSchema.shape;
const session = sessionFields.shape;

const caseSession = z
  .object({
    id: z.string('An id must be text.').optional(),
    phase: session.phase,
    timing: session.timing,
    timeZone: timeZone.nullable().default(null),
    startAt: time,
    endAt: time,
    pausedSeconds: session.pausedSeconds.default(0),
    countedAt: time.nullable().default(null),
    wordsStart: session.wordsStart.default(null),
    wordsEnd: session.wordsEnd.default(null),
    wordsAdded: session.wordsAdded,
    countJumped: session.countJumped,
    wordsCut: session.wordsCut,
    wordsRevised: session.wordsRevised,
    placeName: z
      .string()
      .nullish()
      .transform((name) => name?.trim() || null),
    latitude: session.latitude.default(null),
    longitude: session.longitude.default(null),
    deletedAt: time.nullable().default(null),
  })
  .refine(({ latitude, longitude }) => (latitude === null) === (longitude === null), {
    path: ['latitude'],
    error: 'Give both a latitude and a longitude, or neither.',
  })
  .superRefine(
    (times, context) => {
      const problem = times.deletedAt === null && timingProblem(times);
      if (problem) context.addIssue({ code: 'custom', path: [problem.field], message: problem.message });
    },
    { when: ({ issues }) => issues.length === 0 },
  );

export const caseSchema = z.object({
  timeZone,
  now: time,
  weekStart: z.enum(WEEK_STARTS).default('mon'),
  daysOff: z
    .array(z.enum(WEEKDAY_KEYS).transform((key) => WEEKDAY_KEYS.indexOf(key)))
    .nullish()
    .transform((weekdays) => weekdays ?? [])
    .pipe(preferenceFields.daysOff.unwrap()),
  dayEndHour: wholeNumberBetween('The hour at which the day ends', 0, 6).default(0),
  project: z.object({
    targetWords: project.targetWords.default(null),
    startCount: project.startCount.default(0),
    dailyGoalWords: project.dailyGoalWords.default(null),
    deadline: project.deadline.default(null),
  }),
  sessions: z.array(caseSession),
});

export type StatisticsCase = z.output<typeof caseSchema>;

/** Leaves out the few figures that only word a screen. */
function printedFigures({ biggestCut, fastestCutPerHour, sessionsToday, ...figures }: PhaseStatistics) {
  const { bestDayByWords: byWords, bestDayByTime: byTime, mostProductiveWeekday: weekday } = figures;
  return {
    ...figures,
    bestDayByWords: byWords && { date: isoOfDay(byWords.day), words: byWords.words },
    bestDayByTime: byTime && { date: isoOfDay(byTime.day), seconds: secondsOf(byTime) },
    mostProductiveWeekday: weekday && { ...weekday, value: WEEKDAY_KEYS[weekday.value] },
    days: Object.fromEntries(
      figures.days.map((totals) => [
        isoOfDay(totals.day),
        { words: totals.words, seconds: secondsOf(totals), sessions: totals.sessions },
      ]),
    ),
  };
}

const isoOrNull = (day: Day | null) => (day === null ? null : isoOfDay(day));

/** Sessions without an id keep the order of the file wherever ids would settle a tie. */
function liveSessionsOf({ timeZone, project, sessions }: StatisticsCase) {
  const live = sessions
    .map((session, index) => ({ ...session, id: session.id ?? String(index).padStart(9, '0') }))
    .filter(({ deletedAt }) => deletedAt === null)
    .map((session) => withWallStart(session, timeZone))
    .sort((a, b) => a.wallStart - b.wallStart);
  return workOutManuscript({ ...project, startCountAt: null, drafts: [] }, live).sessions;
}

export function tallyCase(input: StatisticsCase) {
  const calendar = calendarAt(input.now, input);
  return { calendar, tally: tallySessions(liveSessionsOf(input), calendar) };
}

export function answerCase(input: StatisticsCase) {
  const { calendar, tally } = tallyCase(input);
  const statistics = projectStatisticsOf(tally, input.project, calendar);
  const findings = findingsOf(tally);
  const { recentPace, realPace, realPaceDays, verdict, ...wholeProject } = statistics.project;
  return {
    project: {
      ...wholeProject,
      projectedFinish: isoOrNull(wholeProject.projectedFinish),
      likelyFinish: isoOrNull(wholeProject.likelyFinish),
    },
    all: printedFigures(statistics.all),
    ...byPhase((phase) => ({
      ...printedFigures(statistics[phase]),
      findings: findings[phase].findings.map(({ factor, group, ratio }) => ({ factor, group, ratio })),
    })),
  };
}
