import clsx from 'clsx';
import { use, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useLockStatus } from '@/hooks/useLock';
import { COLOR_VARIABLES, ColorSchemeContext } from '@/theme/colors';

type Props = { children: ReactNode; className?: string; style?: ViewStyle };

/** Gives the semantic colour classes their values. Every separately presented view needs one. */
export function ThemedView({ children, className, style }: Props): ReactNode {
  return (
    <View
      className={className}
      style={[COLOR_VARIABLES[use(ColorSchemeContext)], style]}
    >
      {children}
    </View>
  );
}

/** The outermost view of a route. While the app is locked it hides its content, which stays mounted. */
export function RouteRoot({ children, className, style }: Props): ReactNode {
  const isHidden = useLockStatus() !== 'open';
  return (
    <ThemedView className={className} style={style}>
      <View
        // If flattened, its children would become its siblings, and an iOS sheet would take it for a header.
        collapsable={false}
        aria-hidden={isHidden}
        className={clsx('bg-background', className, isHidden && 'opacity-0')}
      >
        {children}
      </View>
    </ThemedView>
  );
}
