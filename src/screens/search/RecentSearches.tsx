import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { ServerIllustration } from '@/components/illustrations/ServerIllustration';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useStores } from '@/hooks/useRuntime';

type Props = { onChoose: (text: string) => void };

export function RecentSearches({ onChoose }: Props): ReactNode {
  const { searches, clearSearches } = useStore(useStores().recentSearches);
  if (searches.length === 0) {
    return (
      <EmptyState
        illustration={<ServerIllustration />}
        title="Find any record"
        message="Search every account by name, value, comment, IP address or a range such as 203.0.113.0/24."
      />
    );
  }
  return (
    <Section
      title="Recent searches"
      trailing={<TextButton label="Clear" onPress={clearSearches} />}
    >
      <Card>
        {searches.map(text => (
          <Row
            key={text}
            leading={<Icon icon={Clock} color="muted" size={18} />}
            title={
              <Text weight="mono" numberOfLines={1}>
                {text}
              </Text>
            }
            onPress={() => onChoose(text)}
          />
        ))}
      </Card>
    </Section>
  );
}
