import type { ReactNode } from 'react';
import { CardBlock } from '@/components/Card';
import { StatusLine } from '@/components/StatusLine';
import { Text } from '@/components/Text';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatRelativeTime } from '@/lib/formatTime';
import { joinDetails } from '@/lib/joinDetails';
import type { ColorName } from '@/theme/colors';

type Props = {
  status: { label: string; color: ColorName };
  createdAt: string;
  title: string;
  message?: string;
};

/** The first block of a deployment's card. */
export function DeploymentHeader({
  status,
  createdAt,
  title,
  message,
}: Props): ReactNode {
  const now = useCurrentTime();
  return (
    <CardBlock className="gap-1">
      <StatusLine
        color={status.color}
        text={joinDetails(status.label, formatRelativeTime(createdAt, now))}
      />
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {message !== undefined && <Text selectable>{message}</Text>}
    </CardBlock>
  );
}
