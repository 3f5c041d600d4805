import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorIllustration } from '@/components/illustrations/ErrorIllustration';
import { ThemedView } from '@/components/RouteRoot';

type Props = { onRetry: () => void };

export function StartupError({ onRetry }: Props): ReactNode {
  return (
    <ThemedView className="flex-1">
      <EmptyState
        illustration={<ErrorIllustration />}
        title="Couldn’t open your data"
        message="Zonelight couldn’t read its storage on this device. Nothing has been deleted."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </ThemedView>
  );
}
