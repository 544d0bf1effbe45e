import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { color, size, space } from '@/constants/tokens';

import { AppText } from './app-text';
import { Button } from './button';
import { Card } from './card';
import type { Answer, Question, ShowQuestion } from './question';
import { Row } from './row';
import { TapShield } from './tap-shield';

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
    <Modal transparent aria-label={asked.title} onRequestClose={answer(null)}>
      <View style={styles.scrim}>
        <Card style={styles.dialog}>
          <AppText variant="title" role="heading">
            {asked.title}
          </AppText>
          <AppText color={color.secondary}>{asked.message}</AppText>
          {asked.alternative !== undefined && (
            <Button label={asked.alternative} tone="soft" onPress={answer('alternative')} />
          )}
          <Row wrap>
            <Button
              label={asked.decline ?? 'Cancel'}
              tone="quiet"
              onPress={answer(null)}
              style={styles.button}
            />
            <Button
              label={asked.accept}
              tone={asked.harmless ? 'primary' : 'destructive'}
              onPress={answer('accept')}
              style={styles.button}
            />
          </Row>
        </Card>
      </View>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: color.scrim,
  },
  dialog: { width: '100%', maxWidth: size.narrow, padding: space.xl },
  button: { flexGrow: 1 },
});
