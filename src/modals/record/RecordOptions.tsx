import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Cloud from 'lucide-react-native/icons/cloud';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { FormField } from '@/components/FormField';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { SwitchRow } from '@/components/SwitchRow';
import { TTL_PRESETS } from '@/dns/bulkChanges';
import type { RecordForm } from '@/dns/recordForm';
import { isProxiableType } from '@/dns/recordTypes';
import { formatTtl } from '@/dns/recordValues';
import { useMenu } from '@/hooks/useSheets';

type Props = { control: Control<RecordForm> };

export function RecordOptions({ control }: Props): ReactNode {
  const type = useWatch({ control, name: 'type' });
  const proxied = useController({ control, name: 'proxied' });
  const ttl = useController({ control, name: 'ttl' });
  const [isCustomTtl, setIsCustomTtl] = useState(false);
  const openMenu = useMenu();
  const isProxied = proxied.field.value && isProxiableType(type);
  const ttlIcon = <Icon icon={Timer} color="muted" />;

  function openTtlPicker(): void {
    const presetItems = TTL_PRESETS.map(preset => ({
      label: formatTtl(preset),
      isSelected: !isCustomTtl && String(preset) === ttl.field.value,
      onPress() {
        setIsCustomTtl(false);
        ttl.field.onChange(String(preset));
      },
    }));
    openMenu({
      title: 'TTL',
      subtitle: 'How long resolvers may keep this record',
      items: [
        ...presetItems,
        {
          label: 'Custom',
          isSelected: isCustomTtl,
          onPress: () => setIsCustomTtl(true),
        },
      ],
    });
  }

  return (
    <>
      <Card>
        {isProxiableType(type) && (
          <SwitchRow
            leading={
              <Icon
                icon={Cloud}
                color={isProxied ? 'proxy' : 'muted'}
                isFilled={isProxied}
              />
            }
            title="Proxied"
            subtitle={
              isProxied
                ? 'On: traffic goes through Cloudflare'
                : 'Off: visitors connect to this address'
            }
            isOn={isProxied}
            onChange={proxied.field.onChange}
          />
        )}
        {isProxied ? (
          <Row leading={ttlIcon} title="TTL" value="Auto while proxied" />
        ) : (
          <Row
            leading={ttlIcon}
            title="TTL"
            value={isCustomTtl ? 'Custom' : formatTtl(Number(ttl.field.value))}
            trailing={<Icon icon={ChevronsUpDown} color="muted" size={16} />}
            onPress={openTtlPicker}
          />
        )}
      </Card>
      <FieldError message={proxied.fieldState.error?.message} />
      {isCustomTtl && !isProxied ? (
        <FormField
          control={control}
          name="ttl"
          label="TTL in seconds"
          keyboardType="number-pad"
          selectTextOnFocus
        />
      ) : (
        <FieldError message={ttl.fieldState.error?.message} />
      )}
    </>
  );
}
