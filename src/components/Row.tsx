import clsx from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';
import { Icon } from './Icon';
import { Text, type TextColor } from './Text';

const ROW_CLASSES =
  'min-h-12 flex-row items-center gap-3 border-t border-border px-3.5 py-[11px]';

type Props = AccessibilityProps & {
  /** A string gets the row's own text style. */
  title: ReactNode;
  titleColor?: TextColor;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Muted text before `trailing`. */
  value?: string;
  /** A pressable row has a chevron by default; pass null for none. */
  trailing?: ReactNode;
  /** Truncates string titles and subtitles. By default they wrap. */
  numberOfLines?: number;
  /** Marks the row that the detail pane shows. */
  isHighlighted?: boolean;
  isDisabled?: boolean;
  onPress?: () => unknown;
  onLongPress?: () => void;
};

export function Row({
  title,
  titleColor,
  subtitle,
  leading,
  value,
  trailing,
  numberOfLines,
  isHighlighted,
  isDisabled,
  onPress,
  onLongPress,
  ...accessibilityProps
}: Props): ReactNode {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        {typeof title === 'string' ? (
          <Text
            variant="label"
            color={titleColor}
            numberOfLines={numberOfLines}
          >
            {title}
          </Text>
        ) : (
          title
        )}
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="muted" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {value !== undefined && (
        <Text color="muted" numberOfLines={1} className="max-w-[50%]">
          {value}
        </Text>
      )}
      {trailing === undefined && onPress ? (
        <Icon icon={ChevronRight} color="muted" size={18} />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress) {
    return (
      <View className={ROW_CLASSES} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => void onPress()}
      onLongPress={onLongPress}
      className={clsx(
        ROW_CLASSES,
        'active:bg-surface-elevated',
        isHighlighted && 'bg-surface-elevated',
        isDisabled && 'opacity-50',
      )}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}
