import type { ReactNode } from 'react';
import { Card, CardBlock } from '@/components/Card';
import { Text, type TextColor } from '@/components/Text';

export type DeploymentDescription = { title: string; details: string };

type EntryProps = DeploymentDescription & { label: string; color: TextColor };

type Props = {
  live: DeploymentDescription | undefined;
  target: DeploymentDescription;
  targetLabel: string;
};

function ComparisonEntry({
  label,
  color,
  title,
  details,
}: EntryProps): ReactNode {
  return (
    <CardBlock>
      <Text variant="section" color={color} className="pb-1">
        {label}
      </Text>
      <Text variant="label" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={2}>
        {details}
      </Text>
    </CardBlock>
  );
}

/** Names, in a confirmation, the live deployment and the one that replaces it. */
export function DeploymentComparison({
  live,
  target,
  targetLabel,
}: Props): ReactNode {
  return (
    <Card>
      {live && <ComparisonEntry {...live} label="Live now" color="muted" />}
      <ComparisonEntry {...target} label={targetLabel} color="primary" />
    </Card>
  );
}
