import type { ReactNode } from 'react';
import { Card, CardBlock } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatInteger } from '@/lib/formatNumber';

const MAX_LISTED_ENTRIES = 3;

type Props = { entries: string[] };

export function PurgePreview({ entries }: Props): ReactNode {
  const unlistedCount = entries.length - MAX_LISTED_ENTRIES;
  return (
    <Card>
      <CardBlock className="gap-1.5">
        {entries.slice(0, MAX_LISTED_ENTRIES).map(entry => (
          <Text key={entry} variant="mono" numberOfLines={2}>
            {entry}
          </Text>
        ))}
        {unlistedCount > 0 && (
          <Text variant="caption" color="muted">
            and {formatInteger(unlistedCount)} more
          </Text>
        )}
      </CardBlock>
    </Card>
  );
}
