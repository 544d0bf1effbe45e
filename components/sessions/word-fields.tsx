import { Card } from '@/components/common/card';
import { SegmentedControl } from '@/components/common/segmented-control';
import { FieldPair } from '@/components/forms/field';
import { FormCount, useBoundField } from '@/components/forms/form-fields';

const WAYS = [
  { value: 'totals', label: 'Start and end' },
  { value: 'change', label: 'Added or cut' },
];

// A switch, because the iOS number pad has no minus key.
const DIRECTIONS = [
  { value: 'added', label: 'Added' },
  { value: 'cut', label: 'Cut' },
];

export function WordFields({ autoFocus, onSubmit }: { autoFocus: boolean; onSubmit: () => void }) {
  const countBy = useBoundField('countBy');
  const direction = useBoundField('direction');
  return (
    <Card>
      <SegmentedControl label="How to count words" choices={WAYS} {...countBy} />
      {countBy.value === 'totals' ? (
        <FieldPair>
          <FormCount name="wordsStart" label="Words at start" />
          <FormCount
            name="wordsEnd"
            label="Words at end"
            placeholder="Same"
            autoFocus={autoFocus}
            onSubmitEditing={onSubmit}
          />
        </FieldPair>
      ) : (
        <>
          <SegmentedControl label="Added or cut" choices={DIRECTIONS} {...direction} />
          <FormCount
            name="change"
            label={`Words ${direction.value}`}
            placeholder="0"
            onSubmitEditing={onSubmit}
          />
        </>
      )}
    </Card>
  );
}
