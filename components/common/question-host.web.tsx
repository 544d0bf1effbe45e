import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { StyleSheet } from 'react-native';

import { color } from '@/constants/tokens';

import { AppText } from './app-text';
import { Button } from './button';
import { Dialog } from './dialog';
import type { Answer, Question, ShowQuestion } from './question';
import { Row } from './row';

type Asked = Question & { answer: (answer: Answer) => void };

let show: Dispatch<SetStateAction<Asked | undefined>>;

export const showQuestion: ShowQuestion = (question, answer) => {
  const asked = { ...question, answer };
  show(asked);
  return () => show((shown) => (shown === asked ? undefined : shown));
};

/** `Alert.alert` does nothing in a browser. */
export function QuestionHost() {
  const [asked, setAsked] = useState<Asked>();
  useEffect(() => {
    show = setAsked;
  }, []);
  if (!asked) return null;

  const answer = (given: Answer) => () => asked.answer(given);
  return (
    <Dialog title={asked.title} onClose={answer(null)}>
      <AppText color={color.secondary}>{asked.message}</AppText>
      {asked.alternative !== undefined && (
        <Button label={asked.alternative} tone="soft" onPress={answer('alternative')} />
      )}
      <Row wrap>
        <Button label={asked.decline ?? 'Cancel'} tone="quiet" onPress={answer(null)} style={styles.button} />
        <Button
          label={asked.accept}
          tone={asked.harmless ? 'primary' : 'destructive'}
          onPress={answer('accept')}
          style={styles.button}
        />
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
