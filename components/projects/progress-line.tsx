import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { ProgressBar } from '@/components/common/progress-bar';
import { Row } from '@/components/common/row';
import { color, space } from '@/constants/tokens';
import { currentDraftOf, draftProgressOf, type DraftedProject } from '@/domain/drafts/drafts';
import { beganOverTarget } from '@/domain/drafts/offers';
import { describeProgress } from '@/domain/drafts/wording';
import { formatProgress } from '@/domain/format';
import { useRecentWork } from '@/hooks/records';

/** How far the current draft has come, in its own unit, above a bar where it has a target. */
export function ProgressLine({ project, large }: { project: DraftedProject; large?: boolean }) {
  const draft = currentDraftOf(project);
  const progress = draftProgressOf(draft, useRecentWork()(project.id));
  const { figure, rest } = describeProgress(draft, progress);
  const { percent } = progress;
  // A target that was under the length from the start was never reached, so it earns no green.
  const over = percent === 100 && beganOverTarget(draft);
  return (
    <View style={styles.line}>
      <Row wrap gap="xs" style={styles.figures} testID="draft-progress">
        <AppText
          variant={large ? 'leadNumber' : 'largeNumber'}
          testID={draft.goal === 'write' ? 'project-total' : undefined}
        >
          {figure}
        </AppText>
        <AppText variant="caption" style={styles.target}>
          {rest}
        </AppText>
        {percent !== null && (
          <AppText
            testID="value"
            variant="strong"
            color={percent === 100 && !over ? color.success : color.brandDark}
          >
            {formatProgress(percent)}
          </AppText>
        )}
      </Row>
      {percent !== null && !over && <ProgressBar percent={percent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.sm },
  figures: { alignItems: 'baseline' },
  target: { flexGrow: 1, flexBasis: '25%' },
});
