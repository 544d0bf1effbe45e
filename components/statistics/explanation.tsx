import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Tappable, type TappableProps } from '@/components/common/tappable';
import { phaseLook, radius, space } from '@/constants/tokens';
import type { PhaseFilter } from '@/domain/phases';

/** Which of some figures has its explanation open. A second tap closes it. */
export function useOpenFigure(): [string | null, (figureKey: string) => void] {
  const [openKey, setOpenKey] = useState<string | null>(null);
  return [openKey, (key) => setOpenKey((current) => (current === key ? null : key))];
}

export interface FigureToggle {
  figureKey: string;
  open: boolean;
  onToggle: (figureKey: string) => void;
}

export function FigureButton({ figureKey, open, onToggle, ...props }: FigureToggle & TappableProps) {
  return (
    <Tappable
      testID={`stat-${figureKey}`}
      repeatable
      aria-expanded={open}
      accessibilityHint="Says how this is worked out"
      onPress={() => onToggle(figureKey)}
      {...props}
    />
  );
}

export function Explanation({ text, filter }: { text: string; filter: PhaseFilter }) {
  return (
    <View style={[styles.explanation, { backgroundColor: phaseLook[filter].tint }]}>
      <AppText variant="small" role="alert">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { marginVertical: space.sm, padding: space.md, borderRadius: radius.field },
});
