import { useWatch } from 'react-hook-form';

import { FormCount, FormDate } from '@/components/forms/form-fields';
import { SummaryFigure } from '@/components/forms/form-summary';
import { KnockOns } from '@/components/sessions/knock-ons';
import { dayOf, isoOfDay } from '@/domain/calendar';
import { startCountForm, type ProjectContext } from '@/domain/forms/project-form';
import { countHistory, outcomeOf } from '@/domain/sessions/count-history';
import { describeKnockOn, formatTotals } from '@/domain/sessions/count-wording';
import { useProject, useSessionLog } from '@/hooks/records';

/** When the start count was true is asked with the first session that it may hold, and can be changed here. */
export function StartCountFields({ saved, calendar }: ProjectContext) {
  const [startCount, startCountAt] = useWatch({ name: ['startCount', 'startCountAt'] });
  const dated = saved && (startCountAt !== null || !['', '0'].includes(startCount));
  const whose = saved?.drafts.length ? 'Words that draft 1' : 'Words that you';
  return (
    <>
      <FormCount name="startCount" label="Start count" placeholder="0" hint={`${whose} began with.`} />
      {dated && (
        <FormDate
          name="startCountAt"
          label="It was my count"
          mode="date"
          unset="Before any session"
          suggestion={isoOfDay(dayOf(saved.createdAt, calendar))}
          hint={startCountAt === null ? undefined : 'Sessions before then are already in it.'}
        />
      )}
    </>
  );
}

/** What a changed start count would move. */
export function StartCountPreview(context: ProjectContext) {
  const { saved, calendar } = context;
  const project = useProject(saved?.id);
  const sessionsOf = useSessionLog();
  const [startCount, startCountAt] = useWatch({ name: ['startCount', 'startCountAt'] });
  const typed = startCountForm(context).safeParse({ startCount, startCountAt }).data;
  if (!project || !typed) return null;
  if (typed.startCount === saved?.startCount && typed.startCountAt === saved.startCountAt) return null;

  const outcome = outcomeOf(countHistory(project, sessionsOf(project.id)), [], { ...project, ...typed });
  return (
    <>
      <SummaryFigure label="Project total" id="total" value={formatTotals(outcome)} />
      <KnockOns sentences={outcome.knockOns.map((knockOn) => describeKnockOn(knockOn, calendar))} />
    </>
  );
}
