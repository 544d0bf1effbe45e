import type { ReactNode } from 'react';

import type { FieldProps } from './field';
import type { Choice } from './segments';

export interface ChoiceFieldProps<T extends string> extends FieldProps {
  choices: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
  /** Drawn before the chosen label. */
  badge?: ReactNode;
}
