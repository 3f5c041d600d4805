import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import type { PagesStage } from '@/cloudflare/pagesDeployments';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { EmptyRow } from '../sections/ValueRows';
import { STAGE_STYLES } from './deploymentLabels';

const STAGE_TITLES: Record<string, string> = {
  queued: 'Queue',
  initialize: 'Set up',
  clone_repo: 'Clone repository',
  build: 'Build',
  deploy: 'Deploy',
};

/** "9 s" or "1 min 11 s". */
function formatStageDuration({
  startedAt,
  endedAt,
}: PagesStage): string | undefined {
  if (!startedAt || !endedAt) return undefined;
  const seconds = dayjs(endedAt).diff(startedAt, 'second');
  return seconds < 60
    ? `${seconds} s`
    : `${Math.floor(seconds / 60)} min ${seconds % 60} s`;
}

function StageRow({ stage }: { stage: PagesStage }): ReactNode {
  const { label, icon, color } = STAGE_STYLES[stage.status];
  const title = STAGE_TITLES[stage.name] ?? 'Other stage';
  const duration =
    stage.status === 'success' ? formatStageDuration(stage) : undefined;
  return (
    <Row
      accessible
      role="group"
      aria-label={`${title}: ${duration ? `${label} in ${duration}` : label}`}
      leading={<IconTile icon={icon} color={color} size={26} />}
      title={<Text weight="semibold">{title}</Text>}
      trailing={
        <Text isTabular color={duration ? 'muted' : color}>
          {duration ?? label}
        </Text>
      }
    />
  );
}

type Props = { stages: PagesStage[] };

export function StageList({ stages }: Props): ReactNode {
  return (
    <Card>
      {stages.length === 0 && <EmptyRow text="No stages reported" />}
      {stages.map(stage => (
        <StageRow key={stage.name} stage={stage} />
      ))}
    </Card>
  );
}
