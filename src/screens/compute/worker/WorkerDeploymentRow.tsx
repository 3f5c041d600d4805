import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import {
  MAX_DEPLOYABLE_VERSIONS,
  type WorkerDeployment,
  type WorkerVersion,
} from '@/cloudflare/workerDeployments';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { useCopy } from '@/hooks/useCopy';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useMenu } from '@/hooks/useSheets';
import { formatExactTime, formatRelativeTime } from '@/lib/formatTime';
import { joinDetails } from '@/lib/joinDetails';
import type { MenuItem } from '@/stores/sheetStore';
import type { RollbackRequest } from './useWorkerRollback';
import {
  formatVersions,
  getVersionName,
  isServingAllTraffic,
} from './workerVersions';

type Props = {
  deployment: WorkerDeployment;
  liveDeployment: WorkerDeployment;
  now: number;
  onRollBack: (request: RollbackRequest) => void;
};

export const WorkerDeploymentRow = memo(function WorkerDeploymentRow({
  deployment,
  liveDeployment,
  now,
  onRollBack,
}: Props): ReactNode {
  const isOffline = useIsOffline();
  const openMenu = useMenu();
  const copyValue = useCopy();
  const { createdAt, author, message, versions } = deployment;
  const isLive = deployment.id === liveDeployment.id;

  function getDisabledReason(version: WorkerVersion): string | undefined {
    if (isServingAllTraffic(version, liveDeployment))
      return 'It is already live.';
    if (!version.isDeployable)
      return `Cloudflare allows only the latest ${MAX_DEPLOYABLE_VERSIONS} versions.`;
    return isOffline ? 'Not available offline.' : undefined;
  }

  function buildVersionItems(version: WorkerVersion): MenuItem[] {
    const subject =
      versions.length === 1
        ? 'this version'
        : `version ${getVersionName(version)}`;
    const disabledReason = getDisabledReason(version);
    return [
      {
        label: `Roll back to ${subject}`,
        description: disabledReason,
        icon: Undo2,
        isDisabled: disabledReason !== undefined,
        onPress: () =>
          onRollBack({ liveDeployment, target: { deployment, version } }),
      },
      {
        label: `Copy the ID of ${subject}`,
        icon: Copy,
        onPress: () => copyValue(version.id, 'Version ID'),
      },
    ];
  }

  return (
    <Row
      leading={
        <IconTile
          icon={isLive ? Check : GitCommitHorizontal}
          color={isLive ? 'success' : 'muted'}
        />
      }
      title={formatVersions(deployment)}
      subtitle={joinDetails(
        formatRelativeTime(createdAt, now),
        message ?? author,
      )}
      numberOfLines={1}
      trailing={
        isLive ? (
          <Badge label="Live" color="success" />
        ) : (
          <Icon icon={Ellipsis} color="muted" size={18} />
        )
      }
      onPress={() =>
        openMenu({
          title: formatVersions(deployment),
          subtitle: joinDetails(formatExactTime(createdAt), author, message),
          items: versions.flatMap(buildVersionItems),
        })
      }
    />
  );
});
