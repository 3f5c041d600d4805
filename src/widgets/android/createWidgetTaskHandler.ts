import type { WidgetTaskHandler } from 'react-native-android-widget';
import type { Runtime } from '@/runtime';
import { syncWidgets } from '../syncWidgets';
import { getWidgetContent } from '../widgetContent';
import { getWidgetInputs, readZoneLists } from '../widgetInputs';
import { renderAndroidWidget } from './renderAndroidWidget';

/** Handles the launcher's events, which arrive without any mounted UI. */
export function createWidgetTaskHandler(runtime: Runtime): WidgetTaskHandler {
  return async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction !== 'WIDGET_DELETED') {
      // The host redraws only changed content, but a resize or a restart needs a new image too.
      await runtime.waitUntilHydrated();
      const inputs = getWidgetInputs(runtime, await readZoneLists(runtime));
      const content = getWidgetContent(inputs, String(widgetInfo.widgetId));
      renderWidget(renderAndroidWidget(content, widgetInfo));
    }
    await syncWidgets(runtime);
  };
}
