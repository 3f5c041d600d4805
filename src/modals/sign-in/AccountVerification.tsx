import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Card, CardBlock } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { VerificationStep } from '@/hooks/useSignIn';
import { useColors } from '@/theme/colors';

const STEP_LABELS: Record<VerificationStep, string> = {
  exchanging: 'Completing sign-in',
  verifying: 'Finding your accounts and domains',
  saving: 'Saving securely on this device',
};

type Props = { steps: VerificationStep[]; currentStep: VerificationStep };

export function AccountVerification({ steps, currentStep }: Props): ReactNode {
  const colors = useColors();
  const currentIndex = steps.indexOf(currentStep);
  return (
    <Card>
      <CardBlock className="gap-2.5">
        <Text role="heading" variant="section" color="primary">
          Account verification
        </Text>
        {steps.map((step, index) => (
          <View key={step} className="flex-row items-center gap-2.5">
            {index < currentIndex && (
              <Icon icon={CircleCheck} color="success" />
            )}
            {index === currentIndex && (
              <ActivityIndicator
                aria-label={STEP_LABELS[step]}
                color={colors.primary}
              />
            )}
            {index > currentIndex && <Icon icon={Circle} color="border" />}
            <Text
              color={index === currentIndex ? 'foreground' : 'muted'}
              className="flex-1"
            >
              {STEP_LABELS[step]}
            </Text>
          </View>
        ))}
      </CardBlock>
    </Card>
  );
}
