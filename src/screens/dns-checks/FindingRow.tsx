import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { DnsFinding } from '@/dns/checks/types';
import { FindingTile } from './FindingTile';

type Props = { zoneId: string; finding: DnsFinding };

export const FindingRow = memo(function FindingRow({
  zoneId,
  finding,
}: Props): ReactNode {
  return (
    <Row
      leading={<FindingTile finding={finding} />}
      title={finding.title}
      subtitle={finding.summary}
      numberOfLines={2}
      trailing={
        finding.fix && (
          <View className="min-h-[34px] justify-center rounded-full border border-primary bg-primary/tint px-3.5">
            <Text variant="caption" weight="semibold" color="primary">
              Fix
            </Text>
          </View>
        )
      }
      onPress={() =>
        router.navigate({
          pathname: '/sheets/dns-finding',
          params: { zoneId, findingId: finding.id },
        })
      }
    />
  );
});
