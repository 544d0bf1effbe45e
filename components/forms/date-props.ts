export interface DateControlProps {
  label: string;
  mode: 'date' | 'datetime';
  /** A clock reading with no zone: `2027-01-06`, or `2027-01-06T09:30`. */
  value: string;
  onChange: (value: string) => void;
}
