import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Row } from '@/components/common/row';
import { space } from '@/constants/tokens';

export function GroupHeading({ title, scope }: { title: string; scope: string }) {
  return (
    <Row wrap style={styles.heading}>
      <AppText variant="heading" role="heading" aria-level={2}>
        {title}
      </AppText>
      <AppText variant="caption">{scope}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', alignItems: 'baseline', marginTop: space.md },
});
