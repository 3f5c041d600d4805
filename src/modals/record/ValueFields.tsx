import type { ReactNode } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { FieldError } from '@/components/FieldError';
import { FormField } from '@/components/FormField';
import type { TextFieldProps } from '@/components/TextField';
import type { FieldKind } from '@/dns/fieldKinds';
import type { RecordForm } from '@/dns/recordForm';
import { getRecordFields } from '@/dns/recordTypes';

const NUMBER_KINDS: FieldKind[] = ['uint8', 'uint16'];

const LONG_TEXT_PROPS: Partial<TextFieldProps> = {
  multiline: true,
  submitBehavior: 'blurAndSubmit',
};

// The decimal pad shows a comma instead of a dot in many locales, so addresses use another keyboard.
const INPUT_PROPS: Partial<Record<FieldKind, Partial<TextFieldProps>>> = {
  ipv4: { keyboardType: 'numbers-and-punctuation' },
  ipv6: { keyboardType: 'ascii-capable' },
  hostname: { keyboardType: 'url' },
  target: { keyboardType: 'url' },
  uri: { keyboardType: 'url' },
  txt: LONG_TEXT_PROPS,
  hex: LONG_TEXT_PROPS,
  base64: LONG_TEXT_PROPS,
};

type Props = { control: Control<RecordForm>; type: string };

/** The type's number fields share a row. They are too narrow for a message, so their errors follow the row. */
export function ValueFields({ control, type }: Props): ReactNode {
  const { errors } = useFormState({ control });
  const fields = getRecordFields(type).map(
    ({ kind, label, placeholder }, index) => ({
      kind,
      error: errors.values?.[index]?.message,
      props: { control, name: `values.${index}` as const, label, placeholder },
    }),
  );
  const numberFields = fields.filter(({ kind }) => NUMBER_KINDS.includes(kind));
  const textFields = fields.filter(({ kind }) => !NUMBER_KINDS.includes(kind));

  return (
    <>
      {numberFields.length > 0 && (
        <View className="gap-1.5">
          <View className="flex-row flex-wrap items-end gap-3">
            {numberFields.map(({ props, error }) => (
              <FormField
                key={props.name}
                {...props}
                error={undefined}
                isInvalid={error !== undefined}
                keyboardType="number-pad"
                className="min-w-[84px] flex-1"
              />
            ))}
          </View>
          {numberFields.map(({ props, error }) => (
            <FieldError
              key={props.name}
              message={error && `${props.label}: ${error}`}
            />
          ))}
        </View>
      )}
      {textFields.map(({ props, kind }) => (
        <FormField key={props.name} {...props} {...INPUT_PROPS[kind]} />
      ))}
    </>
  );
}
