/** The file format of fixtures/statistics/: a project and its sessions in, every figure out. */
import { z } from 'zod';

import { withWallStart } from '@/domain/sessions/days';

import { WEEK_STARTS, calendarAt, isoOfDay } from '../domain/calendar';
import { instant } from '../domain/field-rules';
import { byFilter } from '../domain/phases';
import { projectSchema, sessionFields, timingProblem } from '../domain/records';
import type { PhaseStatistics } from '../domain/statistics/phase-statistics';
import { projectStatisticsOf } from '../domain/statistics/project-statistics';
import { tallySessions } from '../domain/statistics/tally';
import { secondsOf } from '../domain/statistics/totals';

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

/** TZ is case-sensitive and falls back to UTC in silence, so take the name as Intl spells it. */
const timeZone = z.string('Name a time zone, such as Europe/London.').transform((name, context) => {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    context.addIssue(`"${name}" is not a time zone. Use a name such as Europe/London.`);
    return z.NEVER;
  }
});

const project = projectSchema.shape;
const session = sessionFields.shape;

const caseSession = z
  .object({
    phase: session.phase,
    startAt: time,
    endAt: time,
    pausedSeconds: session.pausedSeconds.default(0),
    wordsAdded: session.wordsAdded,
    placeName: z
      .string()
      .nullish()
      .transform((name) => name?.trim() || null),
    latitude: session.latitude.default(null),
    longitude: session.longitude.default(null),
    deletedAt: time.nullable().default(null),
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
  project: z.object({
    targetWords: project.targetWords.default(null),
    startCount: project.startCount.default(0),
    dailyGoalWords: project.dailyGoalWords.default(null),
    deadline: project.deadline.default(null),
  }),
  sessions: z.array(caseSession),
});

export type StatisticsCase = z.output<typeof caseSchema>;

function withDatesAndNames(figures: PhaseStatistics) {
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

export function answerCase({ now, weekStart, timeZone, project, sessions }: StatisticsCase) {
  const calendar = calendarAt(now, { weekStart, timeZone, dayEndHour: 0 });
  const live = sessions
    .filter(({ deletedAt }) => deletedAt === null)
    .map((session) =>
      withWallStart(
        { ...session, timeZone, timing: 'clock' as const, wordsCut: null, wordsRevised: null },
        timeZone,
      ),
    );
  const tally = tallySessions(live, calendar);
  const statistics = projectStatisticsOf(tally, project, calendar);
  const { recentPace: _, projectedFinish, ...wholeProject } = statistics.project;
  return {
    project: {
      ...wholeProject,
      projectedFinish: projectedFinish === null ? null : isoOfDay(projectedFinish),
    },
    ...byFilter((filter) => withDatesAndNames(statistics[filter])),
  };
}
