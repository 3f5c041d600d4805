import { useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChipGroup } from '@/components/ChipGroup';
import { Text } from '@/components/Text';
import { TextButton, type TextAction } from '@/components/TextButton';
import type { FakeSignal } from '../fakes/FakeSignal';

type ChoiceProps<Value> = {
  label: string;
  /** Values by their labels. */ choices: Record<string, Value>;
};

export function Choice<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value> & {
  value: Value;
  onChange: (value: Value) => void;
}): ReactNode {
  const entries = Object.entries(choices);
  return (
    <View className="gap-1.5">
      <Text variant="caption" weight="semibold" color="muted">
        {label}
      </Text>
      <ChipGroup
        label={label}
        options={entries.map(([name]) => ({ value: name, label: name }))}
        value={entries.find(([, choice]) => choice === value)?.[0] ?? ''}
        onChange={chosenName => {
          const entry = entries.find(([name]) => name === chosenName);
          if (entry) onChange(entry[1]);
        }}
      />
    </View>
  );
}

export function SignalChoice<Value>({
  signal,
  ...props
}: ChoiceProps<NoInfer<Value>> & { signal: FakeSignal<Value> }): ReactNode {
  const value = useSyncExternalStore(signal.subscribe, signal.getValue);
  return <Choice {...props} value={value} onChange={signal.setValue} />;
}

export function ActionList({ actions }: { actions: TextAction[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-6 gap-y-5 py-2">
      {actions.map(action => (
        <TextButton key={action.label} {...action} />
      ))}
    </View>
  );
}
