import { Fragment } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { SegmentedControl } from '@/components/common/segmented-control';
import { FieldPair } from '@/components/forms/field';
import { FormCount, useBoundField } from '@/components/forms/form-fields';
import { textOfCount } from '@/domain/forms/count-text';
import { describeNeighbour } from '@/domain/sessions/count-wording';

import { useSessionReading } from './session-reading-context';

const WAYS = [
  { value: 'totals', label: 'Manuscript count' },
  { value: 'change', label: 'Added and cut' },
];

const ORDERS = [
  { value: false, label: 'Before' },
  { value: true, label: 'After' },
];

export function WordFields({ autoFocus, onSubmit }: { autoFocus: boolean; onSubmit: () => void }) {
  const countBy = useBoundField('countBy');
  const editing = useWatch({ name: 'phase' }) === 'editing';
  return (
    <Card>
      <SegmentedControl label="How to count words" choices={WAYS} {...countBy} />
      {countBy.value === 'totals' ? (
        <FieldPair key="totals">
          <WordsAtStart />
          <FormCount
            name="wordsEnd"
            label="Words at end"
            placeholder="Same"
            autoFocus={autoFocus}
            // In a browser the selection comes a moment after the focus, and would take the first digit.
            selectTextOnFocus={!autoFocus}
            onSubmitEditing={onSubmit}
          />
        </FieldPair>
      ) : (
        <FieldPair key="change">
          <FormCount name="added" label="Added" placeholder="Optional" onSubmitEditing={onSubmit} />
          <FormCount name="cut" label="Cut" placeholder="Optional" onSubmitEditing={onSubmit} />
        </FieldPair>
      )}
      {editing && (
        <FormCount
          name="wordsRevised"
          label="Words revised"
          placeholder="Optional"
          onSubmitEditing={onSubmit}
        />
      )}
      <OrderFields />
    </Card>
  );
}

function WordsAtStart() {
  const running = textOfCount(useSessionReading().reading.runningCount ?? null);
  return <FormCount name="wordsStart" label="Words at start" untyped={running} placeholder={running} />;
}

function OrderFields() {
  const { setValue } = useFormContext();
  return useSessionReading().reading.questions.map(({ other, after }) => {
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
