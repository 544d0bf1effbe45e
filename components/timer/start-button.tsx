import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Tappable, type TappableProps } from '@/components/common/tappable';
import { color, radius, space } from '@/constants/tokens';

/** The small Start beside a task or a project, whose `name` is only spoken. */
export function StartButton({ name, ...props }: TappableProps & { name: string }) {
  return (
    <Tappable aria-label={`Start ${name}`} {...props} style={styles.start}>
      <Icon name="play" size={13} color={color.brandDark} />
      <AppText variant="small" color={color.brandDark}>
        Start
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  start: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: color.brandTint,
  },
});
