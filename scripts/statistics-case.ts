/** The file format of fixtures/statistics/: a project and its sessions in, every figure out. */
import { z } from 'zod';

import { preferenceRules } from '../domain/account/preferences';
import { WEEK_STARTS, calendarAt, isoOfDay, type Day } from '../domain/calendar';
import { byDraftOrder } from '../domain/drafts/drafts';
import { instant } from '../domain/field-rules';
import { byPhase } from '../domain/phases';
import { checkDraft, checkSession, draftFields, projectSchema, sessionFields } from '../domain/records';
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
  .superRefine(
    (session, context) => {
      if (session.deletedAt === null) checkSession(withTypedChange(session), context);
    },
    { when: ({ issues }) => issues.length === 0 },
  );

const targets = {
  targetWords: project.targetWords.default(null),
  startCount: project.startCount.default(0),
  dailyGoalWords: project.dailyGoalWords.default(null),
  deadline: project.deadline.default(null),
};

const caseDraft = z
  .object({
    ...targets,
    goal: draftFields.shape.goal,
    startedAt: time,
    deletedAt: time.nullable().default(null),
  })
  .superRefine(checkDraft);

const listOf = <Item extends z.ZodType>(item: Item) =>
  z
    .array(item)
    .nullish()
    .transform((items) => items ?? []);

export const caseSchema = z.object({
  timeZone,
  now: time,
  weekStart: z.enum(WEEK_STARTS).default('mon'),
  daysOff: listOf(z.enum(WEEKDAY_KEYS).transform((key) => WEEKDAY_KEYS.indexOf(key))).pipe(
    preferenceRules().daysOff.unwrap(),
  ),
  dayEndHour: preferenceRules().dayEndHour,
  project: z.object({
    ...targets,
    startCountAt: time.nullable().default(null),
    status: project.status.default('active'),
  }),
  drafts: listOf(caseDraft),
  sessions: z.array(caseSession),
});

export type StatisticsCase = z.output<typeof caseSchema>;

const isoOrNull = (day: Day | null) => (day === null ? null : isoOfDay(day));

/** Leaves out the figures that only word a screen. */
function printedFigures(statistics: PhaseStatistics) {
  const { measure, pace, topPace, lowestPace, ...rest } = statistics;
  const { amount, amountToday, amountThisWeek, bestDayByAmount, sessionsToday, ...figures } = rest;
  const { bestDayByWords: byWords, bestDayByTime: byTime, mostProductiveWeekday: weekday } = figures;
  return {
    ...figures,
    bestDayByWords: byWords && { date: isoOfDay(byWords.day), words: byWords.words },
    bestDayByTime: byTime && { date: isoOfDay(byTime.day), seconds: secondsOf(byTime) },
    lastActiveDay: isoOrNull(figures.lastActiveDay),
    mostProductiveWeekday: weekday && { ...weekday, value: WEEKDAY_KEYS[weekday.value] },
    days: Object.fromEntries(
      figures.days.map((totals) => [
        isoOfDay(totals.day),
        { words: totals.words, seconds: secondsOf(totals), sessions: totals.sessions },
      ]),
    ),
  };
}

/** Records without an id keep the order of the file wherever ids would settle a tie. */
const live = <R extends { id?: string; deletedAt: number | null }>(records: R[]) =>
  records
    .map((record, index) => ({ ...record, id: record.id ?? String(index).padStart(9, '0') }))
    .filter(({ deletedAt }) => deletedAt === null);

function withTypedChange<S extends Record<'wordsStart' | 'wordsEnd', number | null>>(session: S): S {
  const { wordsStart, wordsEnd } = session;
  return wordsStart === null || wordsEnd === null
    ? session
    : { ...session, wordsAdded: wordsEnd - wordsStart };
}

/** A case as the app would hold it. */
export function tallyCase(input: StatisticsCase) {
  const calendar = calendarAt(input.now, input);
  const project = { ...input.project, drafts: live(input.drafts).sort(byDraftOrder) };
  const sessions = live(input.sessions)
    .map((session) => withWallStart(withTypedChange(session), input.timeZone))
    .sort((a, b) => a.wallStart - b.wallStart);
  const manuscript = workOutManuscript(project, sessions);
  const tally = tallySessions(manuscript.sessions, calendar);
  return {
    calendar,
    project,
    manuscript,
    tally,
    statistics: projectStatisticsOf(tally, project, manuscript, calendar),
  };
}

export function answerCase(input: StatisticsCase) {
  const { tally, statistics } = tallyCase(input);
  const findings = findingsOf(tally);
  const { workingDaysLeft, gainToday, recentPace, realPace, realPaceDays, verdict, ...wholeProject } =
    statistics.project;
  return {
    project: {
      ...wholeProject,
      projectedFinish: isoOrNull(wholeProject.projectedFinish),
      likelyFinish: isoOrNull(wholeProject.likelyFinish),
      earliestFinish: isoOrNull(wholeProject.earliestFinish),
      latestFinish: isoOrNull(wholeProject.latestFinish),
    },
    all: printedFigures(statistics.all),
    ...byPhase((phase) => ({
      measure: statistics[phase].measure,
      pace: statistics[phase].pace,
      ...printedFigures(statistics[phase]),
      findings: findings[phase].findings.flatMap(({ factor, group, ratio }) =>
        ratio === null ? [] : { factor, group, ratio },
      ),
    })),
  };
}
