import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { KeyIllustration } from '@/components/illustrations/KeyIllustration';
import { QueryState } from '@/components/QueryState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useActiveAccount } from '@/hooks/useAccounts';

type Props = {
  skeleton: ReactNode;
  children: (accountId: string) => ReactNode;
};

/** Renders content that belongs to the active account, and remounts it when that changes. */
export function ActiveAccountGate({ skeleton, children }: Props): ReactNode {
  const accountQuery = useActiveAccount();
  return (
    <QueryState isFullScreen query={accountQuery} skeleton={skeleton}>
      {account =>
        account ? (
          <Fragment key={account.id}>{children(account.id)}</Fragment>
        ) : (
          <ScreenScrollView onRefresh={accountQuery.refetch}>
            <EmptyState
              illustration={<KeyIllustration />}
              title="No account access"
              message="This sign-in can’t see any Cloudflare account."
            >
              <Button
                label="Switch account"
                onPress={() => router.navigate('/sheets/accounts')}
              />
            </EmptyState>
          </ScreenScrollView>
        )
      }
    </QueryState>
  );
}
