import { openURL } from 'expo-linking';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  ACCOUNT_TOKENS_URL,
  USER_TOKENS_URL,
} from '@/cloudflare/dashboardUrls';
import { hasErrorKind } from '@/cloudflare/errors';
import { useSession } from '@/hooks/useSession';
import { getErrorMessage } from '@/lib/errors';
import type { Credential } from '@/stores/credentialStore';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ErrorIllustration } from './illustrations/ErrorIllustration';
import { KeyIllustration } from './illustrations/KeyIllustration';
import { OfflineIllustration } from './illustrations/OfflineIllustration';
import { Notice } from './Notice';
import type { TextAction } from './TextButton';

type Props = { error: Error; isFullScreen?: boolean; onRetry: () => unknown };

function getPermissionFix({ id, kind }: Credential): TextAction {
  if (kind === 'oauth') {
    return {
      label: 'Sign in again to allow it',
      onPress: () =>
        router.navigate({
          pathname: '/modals/sign-in',
          params: { credentialId: id },
        }),
    };
  }
  return {
    label: 'Edit token at Cloudflare',
    onPress: () =>
      openURL(kind === 'account_token' ? ACCOUNT_TOKENS_URL : USER_TOKENS_URL),
  };
}

export function QueryError({ error, isFullScreen, onRetry }: Props): ReactNode {
  const { credential } = useSession();
  const retryAction = { label: 'Retry', onPress: onRetry };

  if (hasErrorKind(error, 'missing_permission')) {
    const fixAction = getPermissionFix(credential);
    if (isFullScreen) {
      return (
        <EmptyState
          illustration={<KeyIllustration />}
          title="Access needed"
          message={error.message}
        >
          <Button {...fixAction} />
          <Button variant="secondary" {...retryAction} />
        </EmptyState>
      );
    }
    return (
      <Notice
        isDashed
        icon={KeyRound}
        title={error.message}
        actions={[fixAction, retryAction]}
      />
    );
  }
  if (hasErrorKind(error, 'plan_restricted'))
    return <Notice isDashed icon={CircleSlash} title={error.message} />;

  // CredentialGate offers the sign-in and the retry, once for the whole screen.
  if (hasErrorKind(error, 'invalid_credential')) {
    return (
      <Notice
        isDashed
        icon={KeyRound}
        title="This loads once you’re signed in"
      />
    );
  }

  const isOffline = hasErrorKind(error, 'network');
  const title = isOffline ? 'You’re offline' : 'Couldn’t load this';
  const message = isOffline
    ? 'This isn’t saved on your device. It loads when you’re back online.'
    : getErrorMessage(error);
  if (isFullScreen) {
    return (
      <EmptyState
        illustration={
          isOffline ? <OfflineIllustration /> : <ErrorIllustration />
        }
        title={title}
        message={message}
      >
        <Button variant="secondary" {...retryAction} />
      </EmptyState>
    );
  }
  return (
    <Notice
      icon={isOffline ? WifiOff : TriangleAlert}
      color="warning"
      title={title}
      message={message}
      actions={[retryAction]}
    />
  );
}
