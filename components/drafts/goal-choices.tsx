import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { Tappable } from '@/components/common/tappable';
import { color, line, phaseLook, radius, space } from '@/constants/tokens';
import type { DraftGoal } from '@/domain/drafts/drafts';
import { DRAFT_WORDING } from '@/domain/drafts/wording';
import { DRAFT_GOALS } from '@/domain/records';

export const GOAL_ICONS = { write: 'create', revise: 'reader', cut: 'cut' } as const;

const EXPLANATIONS = {
  write: 'In a new file, counting up from 0',
  revise: 'Work through it, counting words revised',
  cut: 'Counting down to a length',
};

export function GoalChoices({ value, onChange }: { value: DraftGoal; onChange: (goal: DraftGoal) => void }) {
  return (
    <View role="radiogroup" aria-label="What this draft is for" style={styles.choices}>
      {DRAFT_GOALS.map((goal) => {
        const { choice, phase } = DRAFT_WORDING[goal];
        return (
          <Tappable
            key={goal}
            role="radio"
            aria-checked={goal === value}
            aria-label={choice}
            accessibilityHint={EXPLANATIONS[goal]}
            onPress={() => onChange(goal)}
            style={[styles.choice, goal === value && styles.chosen]}
          >
            <Row gap="xs">
              <Icon name={GOAL_ICONS[goal]} size={16} color={phaseLook[phase].chart} />
              <AppText variant="strong" fill>
                {choice}
              </AppText>
            </Row>
            <AppText variant="caption" color={color.secondaryOnGrey}>
              {EXPLANATIONS[goal]}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.sm },
  choice: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xxs,
    borderWidth: line.thin,
    borderColor: color.border,
    borderRadius: radius.field,
  },
  chosen: {
    borderColor: color.brand,
    boxShadow: `inset 0 0 0 ${line.thin}px ${color.brand}`,
    backgroundColor: color.page,
  },
});
