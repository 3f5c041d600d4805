import clsx from 'clsx';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { TRANSITION } from '@/theme/layout';
import { Row } from './Row';

const THUMB_TRAVEL = 20;
const THUMB_STYLE = {
  width: 26,
  height: 26,
  borderRadius: 13,
  backgroundColor: '#FFFFFF',
  boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
};

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => unknown;
};

export function SwitchRow({
  title,
  subtitle,
  leading,
  isOn,
  isDisabled,
  onChange,
}: Props): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TRANSITION) },
    ],
  }));

  function toggleSwitch(): void {
    void selectionAsync();
    onChange(!isOn);
  }

  return (
    <Row
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      leading={leading}
      isDisabled={isDisabled}
      onPress={toggleSwitch}
      trailing={
        <View
          className={clsx(
            'w-[50px] rounded-full p-0.5',
            isOn ? 'bg-primary' : 'bg-muted/30',
          )}
        >
          <Animated.View style={[THUMB_STYLE, thumbStyle]} />
        </View>
      }
    />
  );
}
