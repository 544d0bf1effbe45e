import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { color, size, space } from '@/constants/tokens';

import { AppText } from './app-text';
import { Button } from './button';
import { Card } from './card';
import { awaitAnswer, type Question } from './question';
import { Row } from './row';

type Asked = Question & { answer: (accepted: boolean) => void };

let show: Dispatch<SetStateAction<Asked | undefined>>;

export async function confirm(question: Question): Promise<boolean> {
  let asked: Asked | undefined;
  const accepted = await awaitAnswer((answer) => show((asked = { ...question, answer })));
  show((shown) => (shown === asked ? undefined : shown));
  return accepted;
}

/** `Alert.alert` does nothing in a browser. */
export function ConfirmHost() {
  const [asked, setAsked] = useState<Asked>();
  useEffect(() => {
    show = setAsked;
  }, []);
  if (!asked) return null;

  const answer = (accepted: boolean) => () => asked.answer(accepted);
  return (
    <Modal transparent aria-label={asked.title} onRequestClose={answer(false)}>
      <View style={styles.scrim}>
        <Card style={styles.dialog}>
          <AppText variant="title" role="heading">
            {asked.title}
          </AppText>
          <AppText color={color.secondary}>{asked.message}</AppText>
          <Row wrap>
            <Button
              label={asked.decline ?? 'Cancel'}
              tone="quiet"
              onPress={answer(false)}
              style={styles.button}
            />
            <Button
              label={asked.accept}
              tone={asked.harmless ? 'primary' : 'destructive'}
              onPress={answer(true)}
              style={styles.button}
            />
          </Row>
        </Card>
      </View>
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
