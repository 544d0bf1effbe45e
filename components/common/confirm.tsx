import { Alert } from 'react-native';

import { awaitAnswer, type Question } from './question';

export function confirm({
  title,
  message,
  accept,
  decline = 'Cancel',
  harmless,
}: Question): Promise<boolean> {
  return awaitAnswer((answer) =>
    Alert.alert(
      title,
      message,
      [
        { text: decline, style: 'cancel', onPress: () => answer(false) },
        { text: accept, style: harmless ? 'default' : 'destructive', onPress: () => answer(true) },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    ),
  );
}

/** The phone draws its own alerts. */
export function ConfirmHost() {
  return null;
}
