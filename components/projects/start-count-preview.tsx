import { useWatch } from 'react-hook-form';

import { SummaryFigure, SummaryRemark } from '@/components/forms/form-summary';
import { useCalendar } from '@/contexts/calendar-context';
import { startCountText } from '@/domain/forms/project-form';
import type { Project } from '@/domain/records';
import { countHistory, outcomeOf } from '@/domain/sessions/count-history';
import { describeKnockOn, formatTotals } from '@/domain/sessions/count-wording';
import { useProject, useSessionLog } from '@/hooks/records';

/** What a changed start count would move. `saved` is the project as its form opened on it. */
export function StartCountPreview({ saved }: { saved: Project }) {
  const calendar = useCalendar();
  const project = useProject(saved.id);
  const sessions = useSessionLog()(saved.id);
  const typed = startCountText.safeParse(useWatch({ name: 'startCount' })).data;
  if (!project || typed === undefined || typed === saved.startCount) return null;

  const outcome = outcomeOf(countHistory(project, sessions), [], { ...project, startCount: typed });
  return (
    <>
      <SummaryFigure label="Project total" id="total" value={formatTotals(outcome)} />
      {outcome.knockOns.map((knockOn) => (
        <SummaryRemark key={knockOn.session.id} message={describeKnockOn(knockOn, calendar)} />
      ))}
    </>
  );
}
