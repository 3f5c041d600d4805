import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Loader from 'lucide-react-native/icons/loader';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type {
  PagesDeployment,
  PagesStage,
} from '@/cloudflare/pagesDeployments';
import type { TextColor } from '@/components/Text';

const SHORT_HASH_LENGTH = 7;

type StatusStyle = { label: string; color: TextColor; icon: LucideIcon };

export const DEPLOYMENT_STYLES = {
  live: { label: 'Live', color: 'success', icon: Check },
  preview: { label: 'Preview', color: 'info', icon: Eye },
  deployed: { label: 'Deployed', color: 'muted', icon: Check },
  rolledBack: { label: 'Rolled back', color: 'warning', icon: Undo2 },
  queued: { label: 'Queued', color: 'warning', icon: Clock },
  building: { label: 'Building', color: 'warning', icon: Loader },
  failed: { label: 'Failed', color: 'danger', icon: X },
  canceled: { label: 'Cancelled', color: 'muted', icon: Ban },
  skipped: { label: 'Skipped', color: 'muted', icon: SkipForward },
  unknown: { label: 'Unknown', color: 'muted', icon: CircleQuestionMark },
} satisfies Record<string, StatusStyle>;

type DisplayStatus = keyof typeof DEPLOYMENT_STYLES;

export const STAGE_STYLES: Record<PagesStage['status'], StatusStyle> = {
  idle: { label: 'Not started', color: 'muted', icon: CircleDashed },
  active: { label: 'Running', color: 'warning', icon: Loader },
  success: { label: 'Done', color: 'success', icon: Check },
  failure: DEPLOYMENT_STYLES.failed,
  canceled: DEPLOYMENT_STYLES.canceled,
  skipped: DEPLOYMENT_STYLES.skipped,
  unknown: DEPLOYMENT_STYLES.unknown,
};

export const ENVIRONMENT_LABELS = {
  production: 'Production',
  preview: 'Preview',
};

/** Refines the status: `deployed` remains only for a production deployment that is no longer live. */
export function getDisplayStatus(
  { id, status, environment }: PagesDeployment,
  liveDeploymentId: string | undefined,
): DisplayStatus {
  if (id === liveDeploymentId) return 'live';
  return status === 'deployed' && environment === 'preview'
    ? 'preview'
    : status;
}

/** When a project's latest deployment succeeded in production but is not live, it has been rolled back. */
export function getLatestStatus(
  latestDeployment: PagesDeployment,
  liveDeploymentId: string | undefined,
): Exclude<DisplayStatus, 'deployed'> {
  const status = getDisplayStatus(latestDeployment, liveDeploymentId);
  return status === 'deployed' ? 'rolledBack' : status;
}

export function getDeploymentTitle(deployment: PagesDeployment): string {
  return deployment.commitSubject ?? `Deployment ${deployment.shortId}`;
}

export function getShortHash(deployment: PagesDeployment): string | undefined {
  return deployment.commitHash?.slice(0, SHORT_HASH_LENGTH);
}
