import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { Toggle } from '@/components/forms/toggle';
import { useCalendar } from '@/contexts/calendar-context';
import type { Day } from '@/domain/calendar';
import { formatCount, formatDate } from '@/domain/format';
import type { Choices, Plan } from '@/domain/import/plan';
import { useSetting } from '@/hooks/records';
import { LAST_IMPORT } from '@/services/import/undo-import';

import { ShortList } from './short-list';
import { UndoButton } from './undo';

function Days({ days }: { days: Day[] }) {
  const { today } = useCalendar();
  return (
    <ShortList items={days} first={8}>
      {(shown) => (
        <AppText variant="caption">{shown.map((day) => formatDate(day, today)).join(' · ')}</AppText>
      )}
    </ShortList>
  );
}

/** Sessions of an earlier import that the file no longer has as they were. */
export function DifferingRows({ days, onUndone }: { days: Day[]; onUndone: () => void }) {
  const last = useSetting(LAST_IMPORT);
  if (days.length === 0) return null;
  return (
    <Card>
      <AppText variant="heading" role="heading">
        Rows differ from an earlier import
      </AppText>
      <Days days={days} />
      <AppText>
        An import replaces no session. If you have corrected the file, undo that import first, or edit the
        sessions of these days.
      </AppText>
      {last && (
        <UndoButton label={`Undo the import of ${last.fileName}`} receipt={last} onUndone={onUndone} />
      )}
    </Card>
  );
}

/** The rows that stay out unless the writer asks for them. */
export function PassedOver({
  plan,
  value,
  onChange,
}: {
  plan: Plan;
  value: Choices;
  onChange: (value: Choices) => void;
}) {
  return (
    <>
      {plan.deleted > 0 && (
        <Card>
          <AppText variant="heading" role="heading">
            {formatCount(plan.deleted, 'row')} that you deleted
          </AppText>
          <Toggle
            label="Bring them back"
            value={value.bringBack ?? false}
            onChange={(bringBack) => onChange({ ...value, bringBack })}
          />
        </Card>
      )}
      {plan.busyDays.length > 0 && (
        <Card>
          <AppText variant="heading" role="heading">
            {formatCount(plan.busyDays.length, 'day')} already logged
          </AppText>
          <Days days={plan.busyDays} />
          <Toggle
            label="Import these days too"
            hint={
              value.addToBusyDays
                ? 'Their words are added to what is there.'
                : 'They are skipped, so that no words count twice.'
            }
            value={value.addToBusyDays ?? false}
            onChange={(addToBusyDays) => onChange({ ...value, addToBusyDays })}
          />
        </Card>
      )}
    </>
  );
}
