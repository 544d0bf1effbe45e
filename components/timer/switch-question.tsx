import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/app-text';
import { Button } from '@/components/common/button';
import { cardStyle } from '@/components/common/card';
import { TapShield } from '@/components/common/tap-shield';
import { color, size, space } from '@/constants/tokens';
import type { ActiveTimer, Subject } from '@/domain/timer/state';
import { describeSwitch } from '@/domain/timer/wording';
import { useProjects, useTasks } from '@/hooks/records';
import { useTimerActions } from '@/hooks/use-timer';
import { useElapsedSeconds } from '@/hooks/use-timer-clock';

const titleIn = (records: { id: string; title: string }[]) => (id: string | null) =>
  records.find((record) => record.id === id)?.title;

/** Asks from when another phase, project or task applies. The clock runs on meanwhile. */
export function SwitchQuestion({ timer, proposed }: { timer: ActiveTimer; proposed: Subject }) {
  const { switchFromNow, relabel, dropProposal } = useTimerActions();
  const { top, bottom } = useSafeAreaInsets();
  const titles = { project: titleIn(useProjects()), task: titleIn(useTasks()) };
  const wording = describeSwitch(timer, proposed, useElapsedSeconds(timer), titles);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={wording.title}
      onRequestClose={dropProposal}
    >
      <View style={[styles.scrim, { paddingTop: top + space.lg, paddingBottom: bottom + space.lg }]}>
        <ScrollView style={styles.sheet} contentContainerStyle={cardStyle.card} alwaysBounceVertical={false}>
          <AppText variant="heading" role="heading">
            {wording.title}
          </AppText>
          <AppText color={color.secondary}>{wording.message}</AppText>
          <Button label="Switch from now" onPress={switchFromNow} />
          <Button label={wording.relabel} tone="soft" onPress={relabel} />
          <Button label="Cancel" tone="plain" onPress={dropProposal} />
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
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
    backgroundColor: color.scrim,
  },
  sheet: { flexGrow: 0, width: '100%', maxWidth: size.form },
});
