import type { ReactNode } from 'react';
import { ScrollView, useColorScheme } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorIllustration } from '@/components/illustrations/ErrorIllustration';
import { ThemedView } from '@/components/RouteRoot';
import { ColorSchemeContext } from '@/theme/colors';

type Props = { retry: () => unknown };

/** Shown when rendering throws or the stores cannot be read, so it depends on no provider. */
export function CrashScreen({ retry }: Props): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={scheme}>
      <ThemedView className="flex-1">
        <ScrollView className="bg-background" contentContainerClassName="grow">
          <EmptyState
            illustration={<ErrorIllustration />}
            title="Something went wrong"
            message="Zonelight ran into a problem on this device. Nothing has been deleted."
          >
            <Button label="Try again" onPress={retry} />
          </EmptyState>
        </ScrollView>
      </ThemedView>
    </ColorSchemeContext>
  );
}
