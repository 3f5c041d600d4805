import clsx from 'clsx';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { getTint, useColors } from '@/theme/colors';
import { FieldError } from './FieldError';
import { Text } from './Text';

const PLACEHOLDER_OPACITY = 0.9;

/** Turning off spell checking also turns off smart punctuation on iOS. */
export const TECHNICAL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} satisfies TextInputProps;

export type TextFieldProps = Omit<TextInputProps, 'onBlur' | 'onFocus'> & {
  label: string;
  error?: string;
  /** Marks the field when its message is shown elsewhere. */
  isInvalid?: boolean;
  hint?: string;
  /** For sentences. By default the field is technical: monospaced, with no automatic correction. */
  isProse?: boolean;
  /** Shown inside the field, after the input. */
  trailing?: ReactNode;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  error,
  isInvalid = Boolean(error),
  hint,
  isProse,
  trailing,
  className,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-border';

  return (
    <View className={clsx('gap-1.5', className)}>
      <Text aria-hidden variant="caption" weight="semibold" color="muted">
        {label}
      </Text>
      <View
        className={clsx(
          'flex-row items-center rounded-field border bg-surface',
          isInvalid ? 'border-danger' : validBorderClass,
        )}
      >
        <TextInput
          {...(!isProse && TECHNICAL_INPUT_PROPS)}
          aria-label={label}
          placeholderTextColor={getTint(colors.muted, PLACEHOLDER_OPACITY)}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={2}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          className={clsx(
            'min-w-0 flex-1 px-3.5 text-[15px] text-foreground outline-none',
            isProse ? 'font-normal' : 'font-mono',
            inputProps.multiline ? 'max-h-56 min-h-28 py-3' : 'min-h-11',
          )}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
