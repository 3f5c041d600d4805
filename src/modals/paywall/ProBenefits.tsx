import ChartLine from 'lucide-react-native/icons/chart-line';
import Database from 'lucide-react-native/icons/database';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

const BENEFITS = [
  { icon: InfinityIcon, text: 'Unlimited domains, accounts and widgets' },
  { icon: ChartLine, text: '7-day and 30-day analytics' },
  { icon: ShieldCheck, text: 'Live firewall filters and attack surface' },
  { icon: Database, text: 'R2, D1 and KV storage' },
];

export function ProBenefits(): ReactNode {
  return (
    <View className="gap-2">
      {BENEFITS.map(({ icon, text }) => (
        <View key={text} className="flex-row items-center gap-3">
          <Icon icon={icon} color="pro" size={18} />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
    </View>
  );
}
