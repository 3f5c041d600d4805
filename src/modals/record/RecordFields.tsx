import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { Zone } from '@/cloudflare/zones';
import { FormField } from '@/components/FormField';
import { Text } from '@/components/Text';
import type { TextFieldProps } from '@/components/TextField';
import type { FieldKind } from '@/dns/fieldKinds';
import { isInZone } from '@/dns/names';
import type { RecordForm } from '@/dns/recordForm';
import { getRecordFields } from '@/dns/recordTypes';
import { toAsciiName } from '@/lib/domainNames';

const NUMBER_PROPS: Partial<TextFieldProps> = {
  keyboardType: 'number-pad',
  className: 'min-w-[84px] flex-1',
};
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
  uint8: NUMBER_PROPS,
  uint16: NUMBER_PROPS,
  txt: LONG_TEXT_PROPS,
  hex: LONG_TEXT_PROPS,
  base64: LONG_TEXT_PROPS,
};

type Props = { control: Control<RecordForm>; zone: Zone };

export function RecordFields({ control, zone }: Props): ReactNode {
  const [type, name] = useWatch({ control, name: ['type', 'name'] });
  const isApex = name.trim() === '@';
  const suffix = isApex ? zone.displayName : `.${zone.displayName}`;

  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder={type === 'SRV' ? '_sip._tcp' : 'www or @'}
        keyboardType="url"
        trailing={
          !isInZone(toAsciiName(name), zone.name) && (
            <Text
              variant="mono"
              color="muted"
              numberOfLines={1}
              className="max-w-[55%] pr-3.5"
            >
              {suffix}
            </Text>
          )
        }
      />
      <View className="flex-row flex-wrap gap-3">
        {getRecordFields(type).map((field, index) => (
          <FormField
            key={`${type} ${field.path}`}
            control={control}
            name={`values.${index}`}
            label={field.label}
            placeholder={field.placeholder}
            className="w-full"
            {...INPUT_PROPS[field.kind]}
          />
        ))}
      </View>
    </>
  );
}
