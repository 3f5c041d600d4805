import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { SearchIllustration } from './illustrations/SearchIllustration';
import { Text } from './Text';

type Props = {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The state's buttons. */
  children?: ReactNode;
};

/** Centres itself in a `ScreenScrollView`. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: Props): ReactNode {
  return (
    <View className="w-full max-w-[340px] grow items-center justify-center self-center px-4 pb-14 pt-8">
      {illustration}
      <Text role="heading" variant="subtitle" className="mt-5 text-center">
        {title}
      </Text>
      <Text color="muted" className="mt-2 max-w-full text-center">
        {message}
      </Text>
      <View className="mt-5 w-full gap-3">{children}</View>
    </View>
  );
}

export function NoMatches({
  message,
  onClear,
}: {
  message: string;
  onClear: () => void;
}): ReactNode {
  return (
    <EmptyState
      illustration={<SearchIllustration />}
      title="No matches"
      message={message}
    >
      <Button variant="secondary" label="Show all" onPress={onClear} />
    </EmptyState>
  );
}
