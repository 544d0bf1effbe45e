import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { color, size, space } from '@/constants/tokens';

import { AppText } from './app-text';
import { cardStyle } from './card';
import { TapShield } from './tap-shield';

/** A question drawn over the screen. On a phone it is for what an alert cannot hold: a field, or a fourth button. */
export function Dialog({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: top + space.lg, paddingBottom: bottom + space.lg }]}>
        <ScrollView
          style={styles.dialog}
          contentContainerStyle={[cardStyle.card, styles.card]}
          alwaysBounceVertical={false}
        >
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {children}
        </ScrollView>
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
    paddingHorizontal: space.lg,
    backgroundColor: color.scrim,
  },
  dialog: { flexGrow: 0, width: '100%', maxWidth: size.narrow },
  card: { padding: space.xl },
});
