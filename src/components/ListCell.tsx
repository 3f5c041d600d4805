import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** FlashList throws when a late layout event names an index that a shorter list lacks, so only the current handler gets it. */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactNode {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return (
    <View {...viewProps} onLayout={event => currentHandler.current?.(event)} />
  );
}
