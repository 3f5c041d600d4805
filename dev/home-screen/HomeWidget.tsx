import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { TextButton } from '@/components/TextButton';
import type { WidgetContent } from '@/services/widgetHost';
import { getAccessibilityLabel } from '@/widgets/widgetAppearance';
import { WidgetCard, type WidgetFamily } from '@/widgets/WidgetCard';

type Props = {
  content: WidgetContent;
  family: WidgetFamily;
  onOpen: () => void;
  onEdit: () => void;
  onRemove: () => void;
};

export function HomeWidget({
  content,
  family,
  onOpen,
  onEdit,
  onRemove,
}: Props): ReactNode {
  return (
    <View
      className={clsx('px-2 pb-4', family === 'small' ? 'w-1/2' : 'w-full')}
    >
      <Pressable
        role="button"
        aria-label={getAccessibilityLabel(content)}
        onPress={onOpen}
        onLongPress={onEdit}
        className="active:opacity-70"
      >
        <WidgetCard content={content} family={family} />
      </Pressable>
      <View className="flex-row justify-center gap-6 pt-3.5">
        <TextButton label="Edit" color="muted" onPress={onEdit} />
        <TextButton label="Remove" color="muted" onPress={onRemove} />
      </View>
    </View>
  );
}
