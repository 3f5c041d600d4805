import clsx from 'clsx';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useColors } from '@/theme/colors';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TECHNICAL_INPUT_PROPS } from './TextField';

type Props = {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
  onSubmit?: () => void;
  className?: string;
};

export function SearchField({
  placeholder,
  value,
  onChangeText,
  onFocusChange,
  onSubmit,
  className,
}: Props): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  function updateFocus(nextIsFocused: boolean): void {
    setIsFocused(nextIsFocused);
    onFocusChange?.(nextIsFocused);
  }

  return (
    <View
      className={clsx(
        'flex-row items-center rounded-field border bg-surface pl-3.5',
        isFocused ? 'border-primary' : 'border-border',
        className,
      )}
    >
      <Icon icon={Search} color="muted" size={18} />
      <TextInput
        {...TECHNICAL_INPUT_PROPS}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        selectionColor={colors.primary}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        // Android would wrap a placeholder that does not fit.
        numberOfLines={1}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => updateFocus(true)}
        onBlur={() => updateFocus(false)}
        onSubmitEditing={onSubmit}
        className="min-h-11 min-w-0 flex-1 text-ellipsis px-2 font-normal text-[15px] text-foreground outline-none"
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon={CircleX}
          color="muted"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
