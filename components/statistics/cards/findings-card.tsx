import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { IconBadge, type IconName } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { phaseLook, space } from '@/constants/tokens';
import type { PhaseFilter } from '@/domain/phases';
import type { Finding, Findings } from '@/domain/statistics/findings';

import { ChartCard } from './chart-card';
import { findingWording, withoutFinding } from './pace-wording';
import { scopeOf } from './wording';

const TIME_ICONS: Record<string, IconName> = {
  morning: 'sunny',
  afternoon: 'partly-sunny',
  evening: 'cloudy-night',
  night: 'moon',
};

function iconOf({ factor, group }: Finding): IconName {
  if (factor === 'timeOfDay') return TIME_ICONS[group]!;
  return factor === 'place' ? 'location' : 'calendar';
}

export function FindingsCard({ findings, outcomes, filter }: Findings & { filter: PhaseFilter }) {
  const rest = withoutFinding(outcomes);
  return (
    <ChartCard testID="card-findings" title="What works for you" subtitle={scopeOf(filter, 'all time')}>
      {findings.map((finding, index) => {
        const { headline, detail } = findingWording(finding);
        const { icon, text, tint } = phaseLook[finding.phase];
        return (
          <Row key={index} accessible testID="finding" gap="md" style={styles.finding}>
            <IconBadge
              name={filter === 'all' ? icon : iconOf(finding)}
              size={space.xxl}
              color={text}
              tint={tint}
            />
            <View style={styles.words}>
              <AppText variant="strong">{headline}</AppText>
              <AppText variant="caption">{detail}</AppText>
            </View>
          </Row>
        );
      })}
      {rest !== '' && <AppText variant="caption">{rest}</AppText>}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  finding: { alignItems: 'flex-start' },
  words: { flex: 1 },
});
