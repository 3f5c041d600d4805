import clsx from 'clsx';
import { Redirect } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import Lock from 'lucide-react-native/icons/lock';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import { useActiveCredential } from '@/hooks/useSession';
import { SignInActions } from '@/modals/sign-in/SignInActions';
import { useIsShortWindow } from '@/theme/layout';

function HeroLabel({
  className,
  children,
}: {
  className: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View
      aria-hidden
      className={clsx(
        'absolute h-[34px] flex-row items-center gap-1.5 rounded-full border border-border bg-background px-3',
        className,
      )}
    >
      {children}
    </View>
  );
}

function WelcomeHero(): ReactNode {
  if (useIsShortWindow())
    return <HeroCard logoSize={64} className="min-h-24 grow" />;
  return (
    <HeroCard logoSize={96} className="max-h-[400px] min-h-64 grow">
      <HeroLabel className="left-[6%] top-[14%]">
        <Icon icon={Cloud} color="proxy" size={15} isFilled />
        <Text variant="mono" allowFontScaling={false}>
          www · 203.0.113.7
        </Text>
      </HeroLabel>
      <HeroLabel className="right-[3%] top-[62%]">
        <Icon icon={Lock} color="success" size={14} />
        <Text variant="caption" weight="semibold" allowFontScaling={false}>
          SSL active
        </Text>
      </HeroLabel>
      <HeroLabel className="left-[16%] top-[78%]">
        <Icon icon={Zap} color="warning" size={14} />
        <Text variant="caption" weight="semibold" allowFontScaling={false}>
          Cache purged
        </Text>
      </HeroLabel>
    </HeroCard>
  );
}

export function WelcomeScreen(): ReactNode {
  const credential = useActiveCredential();
  if (credential) return <Redirect href="/" />;
  return (
    <Screen>
      <ScreenScrollView>
        <View className="w-full max-w-form grow justify-center gap-6 self-center">
          <WelcomeHero />
          <View className="gap-2 pb-2">
            <Text variant="section" color="primary">
              Zonelight
            </Text>
            <Text role="heading" variant="display">
              {'Your domains,\nwherever you are.'}
            </Text>
            <Text variant="label" weight="normal" color="muted">
              Fix a DNS record, purge the cache and watch your traffic, in a few
              taps.
            </Text>
          </View>
          <SignInActions />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
