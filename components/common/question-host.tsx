import { Alert } from 'react-native';

import type { ShowQuestion } from './question';

export const showQuestion: ShowQuestion = (question, answer) => {
  const { title, message, accept, alternative, decline = 'Cancel', harmless } = question;
  Alert.alert(
    title,
    message,
    [
      { text: decline, style: 'cancel', onPress: () => answer(null) },
      ...(alternative ? [{ text: alternative, onPress: () => answer('alternative') }] : []),
      { text: accept, style: harmless ? 'default' : 'destructive', onPress: () => answer('accept') },
    ],
    { cancelable: true, onDismiss: () => answer(null) },
  );
  // An alert cannot be closed from here, but once it is answered its buttons do nothing.
  return () => {};
};

/** The phone draws its own alerts. */
export function QuestionHost() {
  return null;
}
