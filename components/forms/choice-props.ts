import type { ReactNode } from 'react';

import type { Choice } from '@/components/common/segmented-control';

import type { FieldProps } from './field';

export interface ChoiceFieldProps<T extends string> extends FieldProps {
  choices: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
  /** Drawn before the chosen label. */
  badge?: ReactNode;
}
