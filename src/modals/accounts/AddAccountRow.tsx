import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { canAddCredential } from '@/billing/freeTier';
import { IconTile } from '@/components/IconTile';
import { ProBadge } from '@/components/ProBadge';
import { Row } from '@/components/Row';
import { useIsPro, usePaywall } from '@/hooks/usePro';
import { useCredentials } from '@/hooks/useSession';

type Props = {
  /** Runs before the next screen opens, so that a sheet can close itself. */
  onBeforeOpen?: () => void;
};

function openSignIn(): void {
  router.navigate('/modals/sign-in');
}

export function AddAccountRow({ onBeforeOpen }: Props): ReactNode {
  const isAllowed = canAddCredential(useCredentials().length, useIsPro());
  const openPaywall = usePaywall();
  return (
    <Row
      aria-label="Add account"
      leading={<IconTile icon={Plus} />}
      title="Add account"
      titleColor="primary"
      trailing={isAllowed ? null : <ProBadge />}
      onPress={() => {
        onBeforeOpen?.();
        if (isAllowed) openSignIn();
        else openPaywall('credentials', openSignIn);
      }}
    />
  );
}
