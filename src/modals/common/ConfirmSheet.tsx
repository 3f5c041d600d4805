import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useStores } from '@/hooks/useRuntime';
import { useClose } from '@/hooks/useSheets';
import { useWrite } from '@/hooks/useWrite';
import { useIsShortWindow } from '@/theme/layout';

export function ConfirmSheet(): ReactNode {
  const { sheets } = useStores();
  const [confirmation] = useState(() => sheets.getState().confirmation);
  const isOffline = useIsOffline();
  const isShortWindow = useIsShortWindow();
  const close = useClose();

  const confirm = useWrite(async () => {
    const result = await confirmation?.onConfirm?.();
    close();
    if (result !== false) confirmation?.onClosed?.();
  });

  if (!confirmation) return <Redirect href="/" />;
  const {
    icon,
    title,
    message,
    details,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    isAvailableOffline,
  } = confirmation;
  const footer = (
    <>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={confirm.isPending}
        isDisabled={isOffline && !isAvailableOffline}
        onPress={confirm.run}
      />
      <Button
        variant="secondary"
        label={cancelLabel}
        isDisabled={confirm.isPending}
        onPress={close}
      />
    </>
  );

  return (
    <Sheet footer={footer}>
      <View className="items-center gap-2 px-2 pb-2">
        {!(isShortWindow && details) && (
          <IconTile
            icon={icon}
            color={isDestructive ? 'danger' : 'primary'}
            size={46}
          />
        )}
        <Text
          role="heading"
          variant="subtitle"
          className="mt-1 max-w-full text-center"
        >
          {title}
        </Text>
        <Text color="muted" className="max-w-full text-center">
          {message}
        </Text>
      </View>
      {details}
    </Sheet>
  );
}
