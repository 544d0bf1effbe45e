import type { WallMode } from '@/domain/forms/wall-text';

export interface DateControlProps {
  label: string;
  mode: WallMode;
  /** A clock reading with no zone. A time may be blank. */
  value: string;
  onChange: (value: string) => void;
}
