import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/button';
import { Row } from '@/components/common/row';
import { DateField } from '@/components/forms/date-field';
import { size, space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { instantOfText, textOfInstant } from '@/domain/forms/wall-text';
import { messageOf } from '@/hooks/failures';

interface Props {
  label: string;
  action: string;
  suggestion: number;
  /** Says what a time would come to. */
  hintFor: (instant: number) => string | undefined;
  /** If it fails, the reason is shown under the field. */
  onAccept: (instant: number) => Promise<unknown>;
  onCancel: () => void;
}

/** Asks in place for one date and time. */
export function TimeQuestion({ label, action, suggestion, hintFor, onAccept, onCancel }: Props) {
  const { timeZone } = useCalendar();
  const [text, setText] = useState(() => textOfInstant(suggestion, timeZone));
  const [error, setError] = useState<string>();
  const instant = instantOfText(text, suggestion, timeZone);
  return (
    <View style={styles.question}>
      <DateField
        label={label}
        mode="datetime"
        value={text}
        hint={hintFor(instant)}
        error={error}
        onChange={(typed) => {
          setText(typed ?? '');
          setError(undefined);
        }}
      />
      <AnswerPair
        decline="Cancel"
        onDecline={onCancel}
        accept={action}
        onAccept={() => onAccept(instant).catch((failure: unknown) => setError(messageOf(failure)))}
      />
    </View>
  );
}

interface Answers {
  decline: string;
  accept: string;
  onDecline: () => void;
  onAccept: () => void;
}

export function AnswerPair({ decline, accept, onDecline, onAccept }: Answers) {
  return (
    <Row gap="md" wrap>
      <Button label={decline} tone="quiet" onPress={onDecline} style={styles.half} />
      <Button label={accept} onPress={onAccept} style={styles.half} />
    </Row>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.md, paddingVertical: space.sm },
  half: { flexGrow: 1, minWidth: size.target },
});
