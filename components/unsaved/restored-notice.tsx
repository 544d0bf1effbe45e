import { AppText } from '@/components/common/app-text';
import { Button } from '@/components/common/button';
import { Row } from '@/components/common/row';

/** Says why a form did not open as usual. */
export function RestoredNotice({ restored, reset }: { restored: boolean; reset: () => void }) {
  if (!restored) return null;
  return (
    <Row>
      <AppText variant="small" fill>
        This is what you typed earlier.
      </AppText>
      <Button label="Start again" tone="plain" onPress={reset} />
    </Row>
  );
}
