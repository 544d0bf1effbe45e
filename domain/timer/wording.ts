import { dateOf, type Calendar } from '../calendar';
import { formatClockTime, formatCount, formatDuration, formatNearDate } from '../format';
import { PHASE_NAMES } from '../phases';
import { zoneOf } from '../sessions/days';
import type { Subject, TimedPart } from './state';

/** The time, after its date unless that is today's. */
export function describeMoment(instant: number, { timeZone, today }: Calendar): string {
  const date = dateOf(instant, timeZone);
  const time = formatClockTime(instant, timeZone);
  // Before the writer's day ends, the date is already tomorrow's.
  return date >= today ? time : `${formatNearDate(date, today)}, ${time}`;
}

/** An earlier part's count is not the one that the manuscript shows at Finish, so its field says which it is. */
export function wordsEndLabelOf(part: TimedPart, { timeZone }: Calendar): string | undefined {
  const time = formatClockTime(part.endAt, zoneOf(part, timeZone));
  return part.endedBy && `Words at ${time}, when you ${part.endedBy === 'switch' ? 'switched' : 'paused'}`;
}

interface Titles {
  project(id: string | null): string | undefined;
  task(id: string | null): string | undefined;
}

/** The question about a change of subject, which names what differs. */
export function describeSwitch(current: Subject, proposed: Subject, seconds: number, titles: Titles) {
  const nameOf = (subject: Subject, other: Subject) => {
    const task = subject.taskId === other.taskId ? undefined : titles.task(subject.taskId);
    const project = subject.projectId === other.projectId ? undefined : titles.project(subject.projectId);
    return task === undefined ? (project ?? PHASE_NAMES[subject.phase]) : `“${task}”`;
  };
  const next = nameOf(proposed, current);
  const minutes = Math.floor(seconds / 60);
  const time = minutes < 60 ? formatCount(minutes, 'minute') : formatDuration(seconds);
  return {
    title: `Switch to ${next}?`,
    message: `The ${time} so far ${minutes === 1 ? 'stays' : 'stay'} as ${nameOf(current, proposed)}, for you to save.`,
    relabel: `It was all ${next.startsWith('“') ? 'this task' : next}`,
  };
}
