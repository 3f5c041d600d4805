import { useState, type ReactNode } from 'react';
import { Button } from './Button';

type Props = { onRefresh: () => Promise<unknown> };

/** The action of an empty state that fills by itself. Its spinner follows a press only, not background refetches. */
export function RefreshButton({ onRefresh }: Props): ReactNode {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <Button
      variant="secondary"
      label="Check again"
      isLoading={isRefreshing}
      onPress={startRefresh}
    />
  );
}
