import type { ReactNode } from 'react';
import { HeroCard } from '@/components/HeroCard';
import { ModalScreen } from '@/components/ModalScreen';
import { Text } from '@/components/Text';
import { useCredentials } from '@/hooks/useSession';
import { useLeaveSignIn } from '@/hooks/useSignIn';
import { SignInActions } from './SignInActions';

type Props = { credentialId?: string };

export function SignInModal({ credentialId }: Props): ReactNode {
  const credential = useCredentials().find(({ id }) => id === credentialId);
  const leaveSignIn = useLeaveSignIn();
  return (
    <ModalScreen
      title={credential ? 'Sign in again' : 'Add account'}
      subtitle={credential?.label}
      footer={
        <SignInActions credentialId={credentialId} onSignedIn={leaveSignIn} />
      }
    >
      <HeroCard logoSize={96} className="min-h-36 grow" />
      <Text color="muted" className="px-4 pt-1 text-center">
        {credential
          ? 'This account keeps its name, pins, history and widgets.'
          : 'Your accounts stay separate. Switch between them from the top of any tab.'}
      </Text>
    </ModalScreen>
  );
}
