import { Fragment } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { Row } from '@/components/common/row';
import { SegmentedControl } from '@/components/common/segmented-control';
import { Tappable } from '@/components/common/tappable';
import { FieldPair } from '@/components/forms/field';
import { FormCount, useBoundField } from '@/components/forms/form-fields';
import { color, space } from '@/constants/tokens';
import { textOfCount } from '@/domain/forms/count-text';
import { countNote } from '@/domain/forms/session-foot';
import type { SessionFormValues } from '@/domain/forms/session-form';
import { describeNeighbour } from '@/domain/sessions/count-wording';

import { useSessionReading } from './session-reading-context';
import { setFields } from './use-session-form';

const ORDERS = [
  { value: false, label: 'Before' },
  { value: true, label: 'After' },
];

interface Props {
  /** Where Words revised goes, if the phase has it. */
  revised?: 'first' | 'last';
  /** Puts the cursor into the first field that is asked for. */
  autoFocus: boolean;
  wordsEndLabel?: string;
  onSubmit: () => void;
}

export function WordFields({ revised, autoFocus, wordsEndLabel, onSubmit }: Props) {
  const countBy = useBoundField('countBy');
  const byTotals = countBy.value === 'totals';
  const optional = { placeholder: 'Optional', onSubmitEditing: onSubmit };
  // In a browser the selection comes a moment after the focus, and would take the first digit.
  const leading = { autoFocus, selectTextOnFocus: !autoFocus };
  const wordsRevised = (
    <FormCount
      name="wordsRevised"
      label="Words revised"
      {...optional}
      {...(revised === 'first' && leading)}
    />
  );
  return (
    <Card>
      {revised === 'first' && wordsRevised}
      {byTotals ? (
        <FieldPair key="totals" least={wordsEndLabel ? 240 : undefined}>
          <WordsAtStart />
          <FormCount
            name="wordsEnd"
            label={wordsEndLabel ?? 'Words at end'}
            {...optional}
            {...(revised !== 'first' && leading)}
          />
        </FieldPair>
      ) : (
        <FieldPair key="change">
          <FormCount name="added" label="Added" {...optional} />
          <FormCount name="cut" label="Cut" {...optional} />
        </FieldPair>
      )}
      <CountNote />
      <TextButton
        label={byTotals ? 'Give added and cut instead' : 'Give the count instead'}
        onPress={() => countBy.onChange(byTotals ? 'change' : 'totals')}
      />
      {revised === 'last' && wordsRevised}
      <OrderFields />
    </Card>
  );
}

function WordsAtStart() {
  const { counting } = useSessionReading().reading;
  const running = counting?.session.countJumped ? null : (counting?.running ?? null);
  return (
    <FormCount
      name="wordsStart"
      label="Words at start"
      placeholder={textOfCount(running) || 'Optional'}
      untyped=""
      clearable
    />
  );
}

function CountNote() {
  const form = useFormContext<SessionFormValues>();
  const { values, reading } = useSessionReading();
  const note = countNote(values, reading);
  if (!note) return null;
  const { message, undo } = note;
  return (
    <Row>
      <AppText variant="caption" role="status" fill>
        {message}
      </AppText>
      {undo && <TextButton label="Undo" onPress={() => setFields(form, undo)} />}
    </Row>
  );
}

function OrderFields() {
  const { setValue } = useFormContext();
  return useSessionReading().reading.counting?.questions.map(({ other, after }) => {
    const label = `Before or after ${describeNeighbour(other)}?`;
    return (
      <Fragment key={other.id}>
        <AppText variant="small" aria-hidden>
          {label}
        </AppText>
        <SegmentedControl
          label={label}
          choices={ORDERS}
          value={after}
          onChange={(answer) => setValue('order', { id: other.id, after: answer })}
        />
      </Fragment>
    );
  });
}

function TextButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Tappable onPress={onPress} style={styles.textButton}>
      <AppText variant="small" color={color.brandDark}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // The target is taller than its text, and that room is not a gap.
  textButton: { justifyContent: 'center', marginVertical: -space.md },
});
