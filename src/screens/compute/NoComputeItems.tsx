import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import type { ComputeKind } from '@/cloudflare/compute';
import { getDashboardUrl } from '@/cloudflare/dashboardUrls';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ComputeIllustration } from '@/components/illustrations/ComputeIllustration';

const TITLES = { worker: 'No Workers yet', pages: 'No Pages projects yet' };

type Props = {
  accountId: string;
  /** Undefined when the account has neither kind. */
  kind?: ComputeKind;
};

export function NoComputeItems({ accountId, kind }: Props): ReactNode {
  return (
    <EmptyState
      illustration={<ComputeIllustration />}
      title={kind ? TITLES[kind] : 'Nothing deployed yet'}
      message="Workers and Pages projects show up here once you create them."
    >
      <Button
        icon={ExternalLink}
        label="Create at Cloudflare"
        onPress={() => openURL(getDashboardUrl(accountId, 'workers-and-pages'))}
      />
    </EmptyState>
  );
}
