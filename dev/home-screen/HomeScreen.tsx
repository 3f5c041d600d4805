import { QueryClientProvider } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import FastForward from 'lucide-react-native/icons/fast-forward';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { APP_URL } from '@/navigation/deepLinks';
import type { Runtime } from '@/runtime';
import { WidgetConfigurationScreen } from '@/screens/widgets/WidgetConfigurationScreen';
import { ServicesContext } from '@/services/ServicesContext';
import { WIDGET_REFRESH_MINUTES } from '@/services/widgetHost';
import { REFRESH_INTERVAL_MS, requestWidgetSync } from '@/widgets/syncWidgets';
import type { WidgetFamily } from '@/widgets/WidgetCard';
import type { Fakes } from '../fakes/createFakes';
import type { FakeWidget } from '../fakes/FakeWidgetHost';
import { HomeWidget } from './HomeWidget';

type Props = { runtime: Runtime; fakes: Fakes; onClose: () => void };

function isAppPath(path: string): path is Extract<Href, string> {
  return path.startsWith('/');
}

/** A stand-in launcher. It draws what `src/widgets/` publishes, and opens Android's configuration screen. */
export function HomeScreen({ runtime, fakes, onClose }: Props): ReactNode {
  const { widgetHost, clock } = fakes;
  const insets = useSafeAreaInsets();
  const [editedWidgetId, setEditedWidgetId] = useState<string>();
  const widgets = useSyncExternalStore(
    widgetHost.widgets.subscribe,
    widgetHost.widgets.getValue,
  );
  const payload = useSyncExternalStore(
    widgetHost.payload.subscribe,
    widgetHost.payload.getValue,
  );

  function addWidget(family: WidgetFamily): void {
    setEditedWidgetId(widgetHost.addWidget(family));
    requestWidgetSync(runtime);
  }

  function removeWidget(widgetId: string): void {
    widgetHost.removeWidget(widgetId);
    requestWidgetSync(runtime);
  }

  function runBackgroundRefresh(): void {
    clock.advance(REFRESH_INTERVAL_MS);
    requestWidgetSync(runtime);
  }

  // A browser cannot open the app's URL scheme, so the link goes to the router as a path.
  function openLink(url: string): void {
    const path = url.replace(APP_URL, '/');
    onClose();
    if (isAppPath(path)) router.navigate(path);
  }

  function renderWidget({ widgetId, family }: FakeWidget): ReactNode {
    const content = payload?.widgets.find(
      widget => widget.widgetId === widgetId,
    )?.content;
    if (!content) return null;
    return (
      <HomeWidget
        key={widgetId}
        content={content}
        family={family}
        onOpen={() => openLink(content.url)}
        onEdit={() => setEditedWidgetId(widgetId)}
        onRemove={() => removeWidget(widgetId)}
      />
    );
  }

  if (editedWidgetId !== undefined) {
    return (
      <ServicesContext value={runtime.services}>
        <QueryClientProvider client={runtime.queryCache.queryClient}>
          <WidgetConfigurationScreen
            widgetId={editedWidgetId}
            onConfigured={() => setEditedWidgetId(undefined)}
            onCancel={() => setEditedWidgetId(undefined)}
            onOpenApp={onClose}
          />
        </QueryClientProvider>
      </ServicesContext>
    );
  }

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="w-full max-w-[392px] flex-1 self-center">
        <View className="flex-row items-center gap-3 px-4 py-3">
          <Text role="heading" variant="subtitle" className="flex-1">
            Home screen
          </Text>
          <IconButton
            icon={FastForward}
            label={`Skip ${WIDGET_REFRESH_MINUTES} minutes`}
            onPress={runBackgroundRefresh}
          />
          <Pressable
            role="button"
            aria-label="Open Zonelight"
            onPress={onClose}
            className="active:opacity-60"
          >
            <Logo size={44} />
          </Pressable>
        </View>
        <ScrollView contentContainerClassName="flex-row flex-wrap px-2">
          {widgets.map(renderWidget)}
          {widgets.length === 0 && (
            <Text color="muted" className="w-full px-2">
              Add a widget, then tap it to open its domain.
            </Text>
          )}
        </ScrollView>
        <View className="flex-row gap-3 p-4">
          <Button
            variant="secondary"
            label="Add small"
            className="grow"
            onPress={() => addWidget('small')}
          />
          <Button
            label="Add medium"
            className="grow"
            onPress={() => addWidget('medium')}
          />
        </View>
      </View>
    </View>
  );
}
