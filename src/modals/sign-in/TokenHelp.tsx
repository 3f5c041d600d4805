import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import type { TokenKind } from '@/auth/tokenForm';
import {
  CREATE_ACCOUNT_TOKEN_URL,
  CREATE_USER_TOKEN_URL,
  USER_TOKENS_URL,
} from '@/cloudflare/dashboardUrls';
import { Notice } from '@/components/Notice';

type Props = { kind: TokenKind };

export function TokenHelp({ kind }: Props): ReactNode {
  if (kind === 'global_key') {
    return (
      <Notice
        icon={ShieldAlert}
        color="warning"
        title="A global key can do anything"
        message="A token is safer, because you choose what it may do."
        actions={[
          {
            label: 'Find your key at Cloudflare',
            onPress: () => openURL(USER_TOKENS_URL),
          },
        ]}
      />
    );
  }
  return (
    <Notice
      icon={ExternalLink}
      color="primary"
      title="No token yet?"
      message="Cloudflare’s form opens with Zonelight’s permissions filled in. Remove any you don’t want to give."
      actions={[
        {
          label: 'Create a token',
          onPress: () =>
            openURL(
              kind === 'account_token'
                ? CREATE_ACCOUNT_TOKEN_URL
                : CREATE_USER_TOKEN_URL,
            ),
        },
      ]}
    />
  );
}
