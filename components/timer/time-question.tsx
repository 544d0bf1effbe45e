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
  /** If either fails, the reason is shown under the field. */
  onChange: (instant: number) => unknown;
  onAccept: (instant: number) => Promise<unknown>;
  onCancel: () => void;
}

/** Asks in place for one date and time. */
export function TimeQuestion({ label, action, suggestion, hintFor, onChange, onAccept, onCancel }: Props) {
  const { timeZone } = useCalendar();
  const [text, setText] = useState(() => textOfInstant(suggestion, timeZone));
  const [refused, setRefused] = useState<{ text: string; reason: string }>();
  const instantOf = (typed: string) => instantOfText(typed, suggestion, timeZone);
  const attempt = (work: Props['onChange'], typed: string) =>
    Promise.resolve(work(instantOf(typed))).catch((failure: unknown) =>
      setRefused({ text: typed, reason: messageOf(failure) }),
    );
  return (
    <View style={styles.question}>
      <DateField
        label={label}
        mode="datetime"
        value={text}
        hint={hintFor(instantOf(text))}
        error={refused?.text === text ? refused.reason : undefined}
        onChange={(typed) => {
          setText(typed!);
          void attempt(onChange, typed!);
        }}
      />
      <AnswerPair
        decline="Cancel"
        onDecline={onCancel}
        accept={action}
        onAccept={() => attempt(onAccept, text)}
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
