import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { CardBlock } from '@/components/Card';
import { DiffLines } from '@/components/DiffLines';
import { Text, type TextColor } from '@/components/Text';
import { getDiffLines } from '@/dns/describeChange';
import type { RecordChange } from '@/dns/types';
import type { LineMessage } from '@/dns/zone-file/types';

// A file that is no zone file can have lines of several megabytes.
const MAX_SOURCE_LENGTH = 200;

export type PreviewItem = { key: string } & (
  | { kind: 'message'; line: LineMessage; color: TextColor }
  | { kind: 'change'; change: RecordChange }
);

type Props = { item: PreviewItem; zoneName: string };

export const PreviewRow = memo(function PreviewRow({
  item,
  zoneName,
}: Props): ReactNode {
  if (item.kind === 'change') {
    return (
      <View className="border-t border-border">
        <DiffLines lines={getDiffLines(item.change, zoneName)} />
      </View>
    );
  }
  const { lineNumber, text, message } = item.line;
  return (
    <CardBlock className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Badge label={`Line ${lineNumber}`} color={item.color} />
        <Text variant="mono" color="muted" numberOfLines={1} className="flex-1">
          {text.slice(0, MAX_SOURCE_LENGTH).trim().replace(/\s+/g, ' ')}
        </Text>
      </View>
      <Text variant="caption" numberOfLines={8}>
        {message}
      </Text>
    </CardBlock>
  );
});
