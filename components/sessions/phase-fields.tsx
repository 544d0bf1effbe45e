import { useState } from 'react';

import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { FormText, useBoundField } from '@/components/forms/form-fields';
import { leadingField } from '@/domain/forms/session-foot';
import { wordsField } from '@/domain/forms/session-words';
import { changesCount } from '@/domain/sessions/counts';

import { LocationFields } from './location-fields';
import { useSessionReading } from './session-reading-context';
import { WordFields } from './word-fields';

/** The words and the notes, in the order that suits the phase. */
export function PhaseFields(props: { wordsEndLabel?: string; onSubmit: () => void }) {
  const { values, reading, context, measure } = useSessionReading();
  const { origin, original } = context;
  const lead = leadingField(values, reading, measure);
  const autoFocus = origin === 'timer' && values.phase === original.phase;
  // Words that would be saved, or that stop a save, are never out of sight.
  const [unfolded, setUnfolded] = useState(false);
  if (!unfolded && (!reading.words || changesCount(reading.words))) setUnfolded(true);
  const refused = useBoundField(wordsField(values)).error !== undefined;

  const words =
    lead !== 'notes' || unfolded || refused ? (
      <WordFields
        key="words"
        revised={values.phase !== 'editing' ? undefined : lead === 'wordsRevised' ? 'first' : 'last'}
        autoFocus={autoFocus && lead !== 'notes'}
        {...props}
      />
    ) : (
      <Button
        key="words"
        label="Add a word count"
        icon="add"
        tone="quiet"
        onPress={() => setUnfolded(true)}
      />
    );
  const notes = (
    <Card key="notes">
      <FormText
        name="notes"
        label="Notes"
        placeholder="What did you work on? What comes next?"
        autoFocus={autoFocus && lead === 'notes'}
        multiline
      />
      <LocationFields session={original} timed={origin === 'timer'} />
    </Card>
  );
  return lead === 'notes' ? [notes, words] : [words, notes];
}
