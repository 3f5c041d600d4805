import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NotFoundIllustration } from '@/components/illustrations/NotFoundIllustration';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          illustration={<NotFoundIllustration />}
          title="Nothing here"
          message="This link doesn’t lead to anything in Zonelight."
        >
          <Button label="Go to Zones" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
