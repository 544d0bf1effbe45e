import { StyleSheet } from 'react-native';

import { Copy } from '@/components/common/copy';
import { Row } from '@/components/common/row';
import { space } from '@/constants/tokens';

export function GroupHeading({ title, scope }: { title: string; scope: string }) {
  return (
    <Row wrap style={styles.heading}>
      <Copy variant="heading" role="heading" aria-level={2}>
        {title}
      </Copy>
      <Copy variant="caption">{scope}</Copy>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', alignItems: 'baseline', marginTop: space.md },
});
