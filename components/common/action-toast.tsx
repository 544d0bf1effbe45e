import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { space } from '@/constants/tokens';

import { Button } from './button';

const ACTION_TOAST_MS = 10_000;

interface ActionToast {
  message: string;
  description?: string;
  action: string;
  onAccept: () => void;
}

/** A toast with a button of our own, as the library's has no role for screen readers. */
export function showActionToast({ message, description, action, onAccept }: ActionToast) {
  let accepted = false;
  const accept = () => {
    // It can still be pressed while it fades out.
    if (accepted) return;
    accepted = true;
    toast.dismiss(id);
    onAccept();
  };
  const id = toast.success(message, {
    description,
    duration: ACTION_TOAST_MS,
    styles: description === undefined ? oneLine : undefined,
    action: <Button label={action} tone="soft" onPress={accept} />,
  });
}

const oneLine = StyleSheet.create({
  toast: { paddingVertical: space.sm, paddingRight: space.sm },
  textContainer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  title: { flexShrink: 1, minWidth: 0 },
  buttons: { marginTop: 0 },
});
