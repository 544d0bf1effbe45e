import { useState } from 'react';

import { Button } from '@/components/common/button';
import { Dialog } from '@/components/common/dialog';
import { DateField } from '@/components/forms/date-field';
import { useCalendar } from '@/contexts/calendar-context';
import { isoOfDay } from '@/domain/calendar';
import { calendarDate } from '@/domain/field-rules';
import { START_COUNT_ANSWERS, startCountQuestion } from '@/domain/sessions/start-count';

interface Props {
  startCount: number;
  onAnswer: (inStartCount: boolean | string) => void;
  onClose: () => void;
}

export function StartCountQuestion({ startCount, onAnswer, onClose }: Props) {
  const today = isoOfDay(useCalendar().today);
  const [date, setDate] = useState<string | null>(null);
  const mistake =
    calendarDate('It').safeParse(date).success && date! <= today
      ? undefined
      : 'Choose today or an earlier day.';
  return (
    <Dialog title={startCountQuestion(startCount)} onClose={onClose}>
      {date === null ? (
        <>
          <Button label={START_COUNT_ANSWERS.yes} onPress={() => onAnswer(true)} />
          <Button label={START_COUNT_ANSWERS.no} tone="soft" onPress={() => onAnswer(false)} />
          <Button label={START_COUNT_ANSWERS.on} tone="soft" onPress={() => setDate(today)} />
        </>
      ) : (
        <>
          <DateField
            label="It was my count at the end of"
            mode="date"
            value={date}
            onChange={setDate}
            error={mistake}
          />
          <Button label="Save session" disabled={mistake !== undefined} onPress={() => onAnswer(date)} />
        </>
      )}
      <Button label="Cancel" tone="plain" onPress={onClose} />
    </Dialog>
  );
}
