import { useEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { color, space } from '@/constants/tokens';

import { Button } from './button';
import { Copy } from './copy';
import { Panel } from './panel';
import type { Question } from './question';
import { Row } from './row';

type Asked = Question & { answer: (accepted: boolean) => void };

let ask: (asked: Asked) => void;

export function confirm(question: Question): Promise<boolean> {
  return new Promise((answer) => ask({ ...question, answer }));
}

/** `Alert.alert` does nothing in a browser. */
export function ConfirmHost() {
  const [asked, setAsked] = useState<Asked>();
  useEffect(() => {
    ask = setAsked;
  }, []);
  if (!asked) return null;

  const answer = (accepted: boolean) => () => {
    setAsked(undefined);
    asked.answer(accepted);
  };
  return (
    <Modal transparent aria-label={asked.title} onRequestClose={answer(false)}>
      <View style={styles.scrim}>
        <Panel style={styles.dialog}>
          <Copy variant="title" role="heading">
            {asked.title}
          </Copy>
          <Copy color={color.secondary}>{asked.message}</Copy>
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
        </Panel>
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
  dialog: { width: '100%', maxWidth: 380, padding: space.xl },
  button: { flexGrow: 1 },
});
