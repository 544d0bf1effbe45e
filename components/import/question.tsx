import { AppText } from '@/components/common/app-text';
import { SegmentedControl, type Choice } from '@/components/common/segmented-control';

interface Props<T> {
  label: string;
  choices: Choice<T>[];
  value: T | null | undefined;
  onChange: (value: T) => void;
}

/** Nothing is preselected, because a wrong guess would look right. */
export function Question<T>(props: Props<T>) {
  return (
    <>
      <AppText variant="strong">{props.label}</AppText>
      <SegmentedControl {...props} value={props.value as T} />
    </>
  );
}
