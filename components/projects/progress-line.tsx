import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Row } from '@/components/common/row';
import { color, radius, space } from '@/constants/tokens';
import { formatNumber, formatProgress } from '@/domain/format';
import type { Project } from '@/domain/records';
import { progressPercent, projectTotal } from '@/domain/statistics/progress';
import { useSessionLog } from '@/hooks/records';

/** The project's total, above a bar where it has a target. */
export function ProgressLine({ project }: { project: Project }) {
  const { targetWords } = project;
  const total = projectTotal(project, useSessionLog()(project.id));
  const percent = progressPercent(total, targetWords);
  const reached = percent === 100;
  return (
    <View style={styles.line}>
      <Row wrap gap="xs" style={styles.figures}>
        <AppText variant="largeNumber" testID="project-total">
          {formatNumber(total)}
        </AppText>
        <AppText variant="caption" style={styles.target}>
          {targetWords === null ? `word${total === 1 ? '' : 's'}` : `of ${formatNumber(targetWords)} words`}
        </AppText>
        {percent !== null && (
          <AppText variant="strong" color={reached ? color.success : color.brandDark}>
            {formatProgress(percent)}
          </AppText>
        )}
      </Row>
      {percent !== null && (
        <View aria-hidden style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }, reached && styles.reached]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.sm },
  figures: { alignItems: 'baseline' },
  target: { flexGrow: 1 },
  track: { height: 8, borderRadius: radius.round, backgroundColor: color.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: color.brand },
  reached: { backgroundColor: color.success },
});
