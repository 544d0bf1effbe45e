import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { space } from '@/constants/tokens';

import { AppText } from './app-text';
import { Button } from './button';
import { Row } from './row';

const ACTION_TOAST_MS = 10_000;

interface ActionToast {
  message: string;
  description?: string;
  /** What the button acts on, shown beside it, where the message does not say. */
  subject?: string;
  action: string;
  onAccept: () => void;
}

/** A toast with a button of our own, as the library's has no role for screen readers. */
export function showActionToast({ message, description, subject, action, onAccept }: ActionToast) {
  let accepted = false;
  const accept = () => {
    // It can still be pressed while it fades out.
    if (accepted) return;
    accepted = true;
    toast.dismiss(id);
    onAccept();
  };
  const button = <Button label={action} tone="soft" onPress={accept} />;
  const id = toast.success(message, {
    description,
    duration: ACTION_TOAST_MS,
    styles: subject ? twoLines : oneLine,
    action: subject ? (
      <Row style={twoLines.row}>
        <AppText variant="small" fill numberOfLines={3}>
          {subject}
        </AppText>
        {button}
      </Row>
    ) : (
      button
    ),
  });
}

const twoLines = StyleSheet.create({
  toast: { paddingTop: space.md, paddingBottom: space.sm, paddingRight: space.sm },
  buttons: { marginTop: 0 },
  row: { flex: 1 },
});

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
