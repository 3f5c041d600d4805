import { zodResolver } from '@hookform/resolvers/zod';
import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  detectTokenKind,
  tokenFormSchema,
  type TokenForm,
  type TokenKind,
} from '@/auth/tokenForm';
import { AccountIdRequiredError } from '@/auth/verifyCredential';
import { Button } from '@/components/Button';
import type { Option } from '@/components/ChipGroup';
import { FormField } from '@/components/FormField';
import { IconButton } from '@/components/IconButton';
import { ModalScreen } from '@/components/ModalScreen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLeaveSignIn, useSignIn } from '@/hooks/useSignIn';
import { getErrorMessage } from '@/lib/errors';
import { AccountVerification } from './AccountVerification';
import { TokenHelp } from './TokenHelp';

const KIND_OPTIONS: Option<TokenKind>[] = [
  { value: 'user_token', label: 'User token' },
  { value: 'account_token', label: 'Account token' },
  { value: 'global_key', label: 'Global key' },
];

type Props = { credentialId?: string };

export function TokenModal({ credentialId }: Props): ReactNode {
  const { control, handleSubmit, setValue, setError, clearErrors } =
    useForm<TokenForm>({
      defaultValues: {
        kind: 'user_token',
        secret: '',
        email: '',
        accountId: '',
      },
      resolver: zodResolver(tokenFormSchema),
    });
  const [kind, secret] = useWatch({ control, name: ['kind', 'secret'] });
  const [isRevealed, setIsRevealed] = useState(false);
  const [needsAccountId, setNeedsAccountId] = useState(false);
  const leaveSignIn = useLeaveSignIn();
  const closeForm = useDiscardGuard(secret !== '');

  const { state, signIn } = useSignIn(credentialId, error => {
    const isAccountIdRequired = error instanceof AccountIdRequiredError;
    if (isAccountIdRequired) setNeedsAccountId(true);
    setError(isAccountIdRequired ? 'accountId' : 'secret', {
      message: getErrorMessage(error),
    });
  });
  const verificationStep =
    state.step === 'verifying' || state.step === 'saving'
      ? state.step
      : undefined;

  function selectKind(nextKind: TokenKind | undefined): void {
    if (!nextKind || nextKind === kind) return;
    setValue('kind', nextKind);
    clearErrors();
  }

  async function pasteSecret(): Promise<void> {
    const text = (await getStringAsync()).trim();
    if (text === '')
      return setError('secret', {
        message: 'There is no text on the clipboard.',
      });
    setValue('secret', text, { shouldValidate: true });
    return selectKind(detectTokenKind(text));
  }

  const submitForm = handleSubmit(async form => {
    if (!(await signIn(form))) return;
    closeForm();
    leaveSignIn();
  });

  return (
    <ModalScreen
      title="API token or key"
      subtitle="Stored in this device’s secure storage"
      footer={
        <Button
          label="Verify"
          isLoading={verificationStep !== undefined}
          onPress={submitForm}
        />
      }
    >
      <SegmentedControl
        label="Credential type"
        options={KIND_OPTIONS}
        value={kind}
        onChange={selectKind}
      />
      <FormField
        control={control}
        name="secret"
        label={kind === 'global_key' ? 'Global API key' : 'API token'}
        placeholder="Paste it here"
        secureTextEntry={!isRevealed}
        importantForAutofill="no"
        returnKeyType="go"
        onChangeText={text => selectKind(detectTokenKind(text))}
        onSubmitEditing={() => void submitForm()}
        trailing={
          <>
            <IconButton
              variant="plain"
              color="muted"
              icon={isRevealed ? EyeOff : Eye}
              label={isRevealed ? 'Hide' : 'Show'}
              onPress={() => setIsRevealed(!isRevealed)}
            />
            <IconButton
              variant="plain"
              color="primary"
              icon={ClipboardPaste}
              label="Paste"
              onPress={pasteSecret}
            />
          </>
        }
      />
      {kind === 'global_key' && (
        <FormField
          control={control}
          name="email"
          label="Cloudflare e-mail"
          placeholder="you@example.com"
          keyboardType="email-address"
          autoComplete="email"
        />
      )}
      {kind === 'account_token' && needsAccountId && (
        <FormField
          control={control}
          name="accountId"
          label="Account ID"
          keyboardType="ascii-capable"
        />
      )}
      {verificationStep ? (
        <AccountVerification
          steps={['verifying', 'saving']}
          currentStep={verificationStep}
        />
      ) : (
        <TokenHelp kind={kind} />
      )}
    </ModalScreen>
  );
}
