import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Tappable } from '@/components/common/tappable';
import { ChoiceField } from '@/components/forms/choice-field';
import { Field } from '@/components/forms/field';
import { useHeldValue } from '@/components/forms/held-value';
import { color, radius, size, space } from '@/constants/tokens';
import { useStore } from '@/contexts/store-context';
import { weekdaysFrom } from '@/domain/calendar';
import { formatCount, formatShortWeekday, formatWeekday } from '@/domain/format';
import { reportFailure } from '@/hooks/failures';
import { useSetting } from '@/hooks/records';
import { PROFILE, setPreference } from '@/services/account/profile';

export function DaysOffField() {
  const store = useStore();
  const { daysOff, weekStart } = useSetting(PROFILE);
  const [shown, choose] = useHeldValue(daysOff, (days) =>
    reportFailure(setPreference(store, 'daysOff', days)),
  );
  return (
    <Field label="Days off" hint="Up to six. They break no streak and have no target.">
      <View role="group" aria-label="Days off" style={styles.days}>
        {weekdaysFrom(weekStart).map((day) => {
          const off = shown.includes(day);
          return (
            <Tappable
              key={day}
              role="checkbox"
              aria-checked={off}
              aria-label={formatWeekday(day)}
              disabled={!off && shown.length === 6}
              onPress={() => choose(off ? shown.filter((other) => other !== day) : [...shown, day])}
              style={[styles.day, off && styles.off]}
            >
              <AppText variant="small" color={off ? color.onFill : color.text}>
                {formatShortWeekday(day)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}

const HOURS = Array.from({ length: 60 }, (_, index) => index + 1);

export function WeeklyGoalField() {
  const store = useStore();
  const { weeklyGoalHours } = useSetting(PROFILE);
  // An imported goal can be one that the list lacks.
  const offered = new Set([...HOURS, weeklyGoalHours ?? 1]);
  return (
    <ChoiceField
      label="Weekly goal"
      hint="Time on all your projects together."
      choices={[
        { value: '0', label: 'None' },
        ...[...offered].map((hours) => ({ value: String(hours), label: formatCount(hours, 'hour') })),
      ]}
      value={String(weeklyGoalHours ?? 0)}
      onChange={(hours) => reportFailure(setPreference(store, 'weeklyGoalHours', Number(hours) || null))}
    />
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xxs },
  day: {
    flexGrow: 1,
    flexBasis: size.target,
    maxWidth: '20%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    backgroundColor: color.greyFill,
  },
  off: { backgroundColor: color.brand },
});
