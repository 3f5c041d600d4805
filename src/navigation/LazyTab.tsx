import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';

type Props = { children: ReactNode };

/** Native tabs mount every tab at launch. This defers a tab's content, and its requests, until its first visit. */
export function LazyTab({ children }: Props): ReactNode {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused ? children : null;
}
