import { router } from 'expo-router';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { LetterTile } from '@/components/LetterTile';
import { Text } from '@/components/Text';
import { useActiveAccount } from '@/hooks/useAccounts';
import { useSession } from '@/hooks/useSession';
import { CredentialGate } from './CredentialGate';

type Props = { title: string; children: ReactNode };

/** The title and account switcher of a tab, above content that needs a working credential. */
export function AccountPane({ title, children }: Props): ReactNode {
  const { credential } = useSession();
  const accountName = useActiveAccount().data?.name ?? credential.label;
  return (
    <>
      <View className="flex-row items-center justify-between gap-4 px-4 pt-2">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Pressable
          role="button"
          onPress={() => router.navigate('/sheets/accounts')}
          className="min-h-11 shrink flex-row items-center gap-2 rounded-full border border-border bg-surface pl-[7px] pr-3 active:opacity-60"
        >
          <LetterTile isSmall name={accountName} color="primary" />
          <Text weight="semibold" numberOfLines={1} className="shrink">
            {accountName}
          </Text>
          <View role="img" aria-label="Switch account">
            <Icon icon={ChevronsUpDown} color="muted" size={15} />
          </View>
        </Pressable>
      </View>
      <CredentialGate key={credential.id}>{children}</CredentialGate>
    </>
  );
}
