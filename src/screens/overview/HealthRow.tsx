import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Skeleton, SkeletonBar } from '@/components/Skeleton';
import { Text, type TextColor } from '@/components/Text';
import {
  getWorstLevel,
  type HealthCheck,
  type HealthLevel,
} from './healthChecks';

const LEVEL_COLORS: Record<HealthLevel, { tile: TextColor; text: TextColor }> =
  {
    danger: { tile: 'danger', text: 'danger' },
    warning: { tile: 'warning', text: 'warning' },
    unknown: { tile: 'muted', text: 'muted' },
    ok: { tile: 'success', text: 'muted' },
  };

type Props = {
  icon: LucideIcon;
  title: string;
  /** An undefined check is still loading. */
  checks: (HealthCheck | undefined)[];
  onPress?: () => void;
};

export function HealthRow({ icon, title, checks, onPress }: Props): ReactNode {
  // Two checks that lack the same permission have the same text, which is shown once.
  const levelsByText = new Map<string, HealthLevel>();
  for (const check of checks) {
    if (check?.text) levelsByText.set(check.text, check.level);
  }

  const subtitle =
    levelsByText.size === 0 && checks.includes(undefined) ? (
      <Skeleton>
        <SkeletonBar className="my-1 h-2.5 w-3/4" />
      </Skeleton>
    ) : (
      Array.from(levelsByText, ([text, level]) => (
        <Text key={text} variant="caption" color={LEVEL_COLORS[level].text}>
          {text}
        </Text>
      ))
    );

  return (
    <Row
      leading={
        <IconTile
          icon={icon}
          color={LEVEL_COLORS[getWorstLevel(checks)].tile}
        />
      }
      title={title}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}
