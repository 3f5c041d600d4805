import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

type HeaderProps = {
  title: string;
  /** A string is shown as a muted caption. */
  trailing?: ReactNode;
};

export function SectionHeader({ title, trailing }: HeaderProps): ReactNode {
  return (
    <View className="flex-row items-center justify-between gap-3 px-0.5 pb-2 pt-1.5">
      <Text role="heading" variant="section" color="primary" className="shrink">
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="caption" color="muted">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </View>
  );
}

export function Section({
  children,
  ...headerProps
}: HeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View className="gap-3">{children}</View>
    </View>
  );
}
