import { Redirect } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useStores } from '@/hooks/useRuntime';
import { useClose } from '@/hooks/useSheets';

export function MenuSheet(): ReactNode {
  const { sheets } = useStores();
  const [menu] = useState(() => sheets.getState().menu);
  const close = useClose();

  if (!menu) return <Redirect href="/" />;
  return (
    <Sheet title={menu.title} subtitle={menu.subtitle}>
      <Card>
        {menu.items.map(item => (
          <Row
            key={item.label}
            role={item.isSelected === undefined ? 'button' : 'radio'}
            aria-label={item.label}
            aria-checked={item.isSelected}
            accessibilityHint={item.description}
            leading={
              item.icon && (
                <Icon
                  icon={item.icon}
                  color={item.isDestructive ? 'danger' : 'muted'}
                />
              )
            }
            title={item.label}
            titleColor={item.isDestructive ? 'danger' : 'foreground'}
            subtitle={item.description}
            trailing={
              item.isSelected ? <Icon icon={Check} color="primary" /> : null
            }
            isDisabled={item.isDisabled}
            onPress={() => {
              close();
              item.onPress();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
