import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import {
  getComputeDashboardUrl,
  getComputeId,
  type ComputeReference,
} from '@/cloudflare/compute';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useActiveAccount } from '@/hooks/useAccounts';
import { useSplitDetailRoute } from '@/hooks/useSplitSelection';
import { joinDetails } from '@/lib/joinDetails';
import { CredentialGate } from '../shell/CredentialGate';
import { COMPUTE_KIND_STYLES } from './computeLabels';
import { PagesDetail } from './pages/PagesDetail';
import { WorkerDetail } from './worker/WorkerDetail';

type Props = { reference: ComputeReference };

export function ComputeDetail({
  reference,
  isPane,
}: Props & { isPane?: boolean }): ReactNode {
  const accountName = useActiveAccount().data?.name;
  return (
    <>
      <ScreenHeader
        isPane={isPane}
        title={reference.name}
        subtitle={joinDetails(
          COMPUTE_KIND_STYLES[reference.kind].label,
          accountName,
        )}
        trailing={
          <IconButton
            icon={ExternalLink}
            label="Open in Cloudflare dashboard"
            onPress={() => openURL(getComputeDashboardUrl(reference))}
          />
        }
      />
      <CredentialGate key={getComputeId(reference)}>
        {reference.kind === 'worker' ? (
          <WorkerDetail worker={reference} />
        ) : (
          <PagesDetail reference={reference} />
        )}
      </CredentialGate>
    </>
  );
}

/** The pushed form of `ComputeDetail`, which moves into the detail pane when the window widens. */
export function ComputeDetailScreen({ reference }: Props): ReactNode {
  useSplitDetailRoute('compute', reference);
  return (
    <Screen>
      <ComputeDetail reference={reference} />
    </Screen>
  );
}
