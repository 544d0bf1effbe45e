import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { ProgressBar } from '@/components/common/progress-bar';
import { Row } from '@/components/common/row';
import { color, space } from '@/constants/tokens';
import { formatNumber, formatProgress } from '@/domain/format';
import type { Project } from '@/domain/records';
import { progressPercent } from '@/domain/statistics/progress';
import { useRecentWork } from '@/hooks/records';

/** The project's total, above a bar where it has a target. */
export function ProgressLine({ project, large }: { project: Project; large?: boolean }) {
  const { targetWords } = project;
  const { total } = useRecentWork()(project.id);
  const percent = progressPercent(total, targetWords);
  const reached = percent === 100;
  return (
    <View style={styles.line}>
      <Row wrap gap="xs" style={styles.figures}>
        <AppText variant={large ? 'leadNumber' : 'largeNumber'} testID="project-total">
          {formatNumber(total)}
        </AppText>
        <AppText variant="caption" style={styles.target}>
          {targetWords === null ? `word${total === 1 ? '' : 's'}` : `of ${formatNumber(targetWords)} words`}
        </AppText>
        {percent !== null && (
          <AppText testID="value" variant="strong" color={reached ? color.success : color.brandDark}>
            {formatProgress(percent)}
          </AppText>
        )}
      </Row>
      {percent !== null && <ProgressBar percent={percent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.sm },
  figures: { alignItems: 'baseline' },
  target: { flexGrow: 1, flexBasis: '25%' },
});
