import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Row } from '@/components/common/row';
import { Tappable } from '@/components/common/tappable';
import { DateField } from '@/components/forms/date-field';
import { FieldPair } from '@/components/forms/field';
import { color, radius, space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { isoOfDay, type DayRange } from '@/domain/calendar';
import { draftName } from '@/domain/drafts/wording';
import { calendarDate } from '@/domain/field-rules';
import { formatRange } from '@/domain/statistics/format';
import { CALENDAR_UNITS, periodAround, rangeBetween, rangeOf } from '@/domain/statistics/periods';
import type { PeriodChoice } from '@/hooks/use-period';

interface Props {
  choice: PeriodChoice;
  draftCount: number;
  range: DayRange;
  onChoose: (choice: PeriodChoice) => void;
}

const errorOf = (label: string, text: string) =>
  calendarDate(label).safeParse(text).error?.issues[0]?.message;

/** A draft, the calendar week, month or year in which the shown days end, or any days at all. */
export function PeriodPicker({ choice, draftCount, range, onChoose }: Props) {
  const calendar = useCalendar();
  const { today } = calendar;
  const [from, setFrom] = useState(isoOfDay(range.first));
  const [to, setTo] = useState(isoOfDay(range.last));
  const [tried, setTried] = useState(false);
  const errors = { from: errorOf('The first day', from), to: errorOf('The last day', to) };
  const shownErrors = tried ? errors : undefined;
  const showRange = () =>
    errors.from || errors.to ? setTried(true) : onChoose({ length: 'range', range: rangeBetween(from, to) });

  return (
    <Card testID="period-picker">
      {draftCount > 0 && (
        <Row wrap role="radiogroup" aria-label="Draft" style={styles.units}>
          {Array.from({ length: draftCount }, (_, index) => index + 1).map((number) => (
            <Option
              key={number}
              name={draftName({ number })}
              chosen={choice === number}
              onPress={() => onChoose(number)}
            />
          ))}
        </Row>
      )}
      <Row wrap role="radiogroup" aria-label="Calendar period" style={styles.units}>
        {CALENDAR_UNITS.map((unit) => {
          const around = periodAround(Math.min(range.last, today), unit, calendar);
          return (
            <Option
              key={unit}
              label={unit}
              name={formatRange(rangeOf(around, [], calendar), today)}
              chosen={typeof choice !== 'number' && choice.length === unit}
              onPress={() => onChoose(around)}
            />
          );
        })}
      </Row>
      <FieldPair least={150}>
        <DateField
          label="First day"
          mode="date"
          value={from}
          onChange={(text) => setFrom(text ?? '')}
          error={shownErrors?.from}
        />
        <DateField
          label="Last day"
          mode="date"
          value={to}
          onChange={(text) => setTo(text ?? '')}
          error={shownErrors?.to}
        />
      </FieldPair>
      <Button label="Show these days" tone="soft" onPress={showRange} />
    </Card>
  );
}

interface OptionProps {
  label?: string;
  name: string;
  chosen: boolean;
  onPress: () => void;
}

function Option({ label, name, chosen, onPress }: OptionProps) {
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.unit, chosen && styles.chosen]}
    >
      {label && (
        <AppText variant="label" color={color.secondaryOnGrey}>
          {label}
        </AppText>
      )}
      <AppText variant="small" color={chosen ? color.brandDark : color.text} centred>
        {name}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  units: { alignItems: 'stretch', rowGap: space.sm },
  unit: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.field,
    backgroundColor: color.greyFill,
  },
  chosen: { backgroundColor: color.brandTint },
});
