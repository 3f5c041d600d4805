import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { Zone } from '@/cloudflare/zones';
import { FormField } from '@/components/FormField';
import { Text } from '@/components/Text';
import { isInZone } from '@/dns/names';
import type { RecordForm } from '@/dns/recordForm';
import { getRecordType } from '@/dns/recordTypes';
import { toAsciiName } from '@/lib/domainNames';
import { ValueFields } from './ValueFields';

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
        placeholder={getRecordType(type)?.namePlaceholder ?? 'www or @'}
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
      <ValueFields key={type} control={control} type={type} />
    </>
  );
}
