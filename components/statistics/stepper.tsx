import type { ReactNode } from 'react';

import { IconButton } from '@/components/common/button';
import { Row } from '@/components/common/row';

interface Props {
  /** What is stepped by, as in "Earlier year". */
  unit: string;
  hasEarlier: boolean;
  hasLater: boolean;
  onStep: (by: 1 | -1) => void;
  children: ReactNode;
}

/** Arrows on either side of some dates. */
export function Stepper({ unit, hasEarlier, hasLater, onStep, children }: Props) {
  return (
    <Row gap="xs">
      <IconButton
        label={`Earlier ${unit}`}
        icon="chevron-back"
        tone="plain"
        repeatable
        disabled={!hasEarlier}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        label={`Later ${unit}`}
        icon="chevron-forward"
        tone="plain"
        repeatable
        disabled={!hasLater}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
