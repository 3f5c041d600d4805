import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = { message: string | undefined };

export function FieldError({ message }: Props): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon={CircleAlert} color="danger" size={14} />
      </View>
      <Text role="alert" variant="caption" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
