import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { DomainsIllustration } from '@/components/illustrations/DomainsIllustration';
import { Notice } from '@/components/Notice';
import { RouteRoot } from '@/components/RouteRoot';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SkeletonBar, SkeletonRows } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useRuntime } from '@/hooks/useRuntime';
import { useWrite } from '@/hooks/useWrite';
import { getErrorMessage } from '@/lib/errors';
import { parseZoneKey } from '@/services/widgetHost';
import { configureWidget } from '@/widgets/syncWidgets';
import { useWidgetChoices } from './useWidgetChoices';
import { WidgetZonePicker } from './WidgetZonePicker';

type Props = {
  widgetId: string;
  onConfigured: () => void;
  onCancel: () => void;
  onOpenApp: () => void;
};

function LimitNotice(): ReactNode {
  return (
    <View className="pb-3">
      <Notice
        icon={Sparkles}
        color="pro"
        title="Free includes one widget"
        message="This one stays locked until you get Pro. Add it, then tap it to see the plans."
      />
    </View>
  );
}

function ConfigurationContent({
  widgetId,
  onConfigured,
  onOpenApp,
}: Props): ReactNode {
  const runtime = useRuntime();
  const choices = useWidgetChoices(widgetId);
  const [errorMessage, setErrorMessage] = useState<string>();
  const saveChoice = useWrite(
    async (zoneKey: string) => {
      await configureWidget(runtime, widgetId, parseZoneKey(zoneKey));
      onConfigured();
    },
    error => setErrorMessage(getErrorMessage(error)),
  );

  if (!choices) {
    return (
      <ScreenScrollView>
        <SkeletonBar className="h-[46px]" />
        <SkeletonRows rowCount={7} />
      </ScreenScrollView>
    );
  }

  if (choices.groups.every(group => group.options.length === 0)) {
    return (
      <ScreenScrollView>
        <EmptyState
          illustration={<DomainsIllustration />}
          title={choices.groups.length > 0 ? 'No domains yet' : 'Sign in first'}
          message="A widget can show any domain that appears in Zonelight. Open the app, then add the widget again."
        >
          <Button label="Open Zonelight" onPress={onOpenApp} />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  return (
    <>
      {errorMessage !== undefined && (
        <Banner
          icon={TriangleAlert}
          text={errorMessage}
          className="mx-4 mt-3"
        />
      )}
      <WidgetZonePicker
        groups={choices.groups}
        selectedKey={choices.selectedKey}
        header={choices.isOverLimit ? <LimitNotice /> : undefined}
        onSelect={saveChoice.run}
      />
    </>
  );
}

/** Android shows this in an activity of its own, so it uses nothing that needs a navigator. */
export function WidgetConfigurationScreen(props: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <RouteRoot className="flex-1">
      <View
        className="w-full max-w-[640px] flex-1 self-center"
        style={{
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <View className="flex-row items-center gap-3 px-4 pt-3">
          <View className="flex-1">
            <Text role="heading" variant="subtitle">
              Choose a domain
            </Text>
            <Text variant="caption" color="muted">
              The widget shows its last 24 hours.
            </Text>
          </View>
          <IconButton icon={X} label="Cancel" onPress={props.onCancel} />
        </View>
        <ConfigurationContent {...props} />
      </View>
    </RouteRoot>
  );
}
