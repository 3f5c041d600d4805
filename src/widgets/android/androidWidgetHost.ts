import { isEqual } from 'es-toolkit/predicate/isEqual';
import {
  getWidgetInfo,
  requestWidgetUpdateById,
} from 'react-native-android-widget';
import { setBackgroundRefreshEnabled } from '@/services/nativeBackgroundTask';
import type { WidgetContent, WidgetHost } from '@/services/widgetHost';
import { renderAndroidWidget } from './renderAndroidWidget';

// The widget's name in app.json.
const WIDGET_NAME = 'Traffic';

export function createAndroidWidgetHost(): WidgetHost {
  const drawnContents = new Map<string, WidgetContent>();

  return {
    async listWidgets() {
      const widgets = await getWidgetInfo(WIDGET_NAME);
      return widgets.map(({ widgetId }) => ({ widgetId: String(widgetId) }));
    },
    async publishPayload({ widgets }) {
      for (const { widgetId, content } of widgets) {
        // Each draw writes two bitmaps to disk.
        if (isEqual(content, drawnContents.get(widgetId))) continue;
        await requestWidgetUpdateById({
          widgetName: WIDGET_NAME,
          widgetId: Number(widgetId),
          renderWidget: size => renderAndroidWidget(content, size),
        });
        drawnContents.set(widgetId, content);
      }
      await setBackgroundRefreshEnabled(widgets.length > 0);
    },
  };
}
