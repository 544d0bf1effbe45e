import { Children, isValidElement, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** A message that changes with each keystroke is said once, when the typing pauses. */
const SETTLE_MS = 400;

interface Props {
  message: string;
  /** Says nothing until the message changes. */
  changesOnly?: boolean;
}

/** Has a phone's screen reader say `message`, once it has finished speaking. A browser needs a live region. */
export function Announcement({ message, changesOnly }: Props) {
  const said = useRef(changesOnly ? message : '');
  useEffect(() => {
    if (Platform.OS === 'web' || message === said.current) return;
    const wait = setTimeout(() => {
      said.current = message;
      if (message !== '') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }, SETTLE_MS);
    return () => clearTimeout(wait);
  }, [message]);
  return null;
}

/** The words in some children, at any depth. */
export function textOf(children: ReactNode): string {
  return Children.toArray(children)
    .map((child) => (isValidElement<PropsWithChildren>(child) ? textOf(child.props.children) : String(child)))
    .join('');
}
