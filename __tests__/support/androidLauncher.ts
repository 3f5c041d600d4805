import type { BackgroundTaskOptions } from 'expo-background-task';
import { AppRegistry } from 'react-native';
import {
  registerWidgetTaskHandler,
  type WidgetInfo,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import { createAndroidWidgetHost } from '@/widgets/android/androidWidgetHost';
import { createWidgetTaskHandler } from '@/widgets/android/createWidgetTaskHandler';
import type { RuntimeOptions } from './testRuntime';
import { createWidgetRuntime, getTrackedZone } from './widgets';

/** The view description that the library hands to its native module. */
type WidgetTree = {
  props: {
    text?: string;
    backgroundColor?: string;
    clickActionData?: { uri: string };
  };
  children: WidgetTree[];
};

type Drawing = { light: WidgetTree; dark: WidgetTree };

const mockWidgets = new Map<number, WidgetInfo>();
const mockDrawings = new Map<number, Drawing>();
const mockTasks = new Map<string, BackgroundTaskOptions>();

// Only the native module is replaced, so the library's own tree builder runs.
jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: async () => [...mockWidgets.values()],
    drawWidgetById: (drawing: Drawing, _name: string, widgetId: number) =>
      mockDrawings.set(widgetId, drawing),
  };
  return jest.requireActual('react-native-android-widget');
});
jest.mock('expo-background-task', () => ({
  registerTaskAsync: async (name: string, options: BackgroundTaskOptions) =>
    mockTasks.set(name, options),
  unregisterTaskAsync: async (name: string) => mockTasks.delete(name),
}));

afterEach(() => {
  mockWidgets.clear();
  mockDrawings.clear();
  mockTasks.clear();
});

function listTexts({ props, children }: WidgetTree): string[] {
  return [...(props.text ? [props.text] : []), ...children.flatMap(listTexts)];
}

export function getDrawing(widgetId: number) {
  const drawing = mockDrawings.get(widgetId);
  if (!drawing) throw new Error(`Widget ${widgetId} has not been drawn`);
  return {
    ...drawing,
    texts: listTexts(drawing.light),
    url: drawing.light.props.clickActionData?.uri ?? '',
  };
}

export function listBackgroundTasks() {
  return [...mockTasks.values()];
}

export function installWidget(widgetId: number, width = 360): WidgetInfo {
  const screenInfo = {
    screenWidthDp: 393,
    screenHeightDp: 852,
    density: 3,
    densityDpi: 480,
  };
  const widgetInfo = {
    widgetName: 'Traffic',
    widgetId,
    width,
    height: 170,
    screenInfo,
  };
  mockWidgets.set(widgetId, widgetInfo);
  return widgetInfo;
}

/** Registers the widget's task handler as the production entry does, with no UI mounted. */
export async function startAndroidLauncher(options: RuntimeOptions = {}) {
  const { runtime, fakes } = await createWidgetRuntime({
    ...options,
    services: { widgetHost: createAndroidWidgetHost() },
  });
  const registerTask = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation();
  registerWidgetTaskHandler(createWidgetTaskHandler(runtime));
  const runTask = registerTask.mock.lastCall?.[1]();

  async function sendEvent(
    widgetAction: WidgetTaskHandlerProps['widgetAction'],
    widgetId: number,
  ) {
    await runTask?.({ ...mockWidgets.get(widgetId), widgetId, widgetAction });
  }

  return {
    runtime,
    fakes,
    async addWidget(widgetId: number, zoneName?: string) {
      installWidget(widgetId);
      if (zoneName) {
        await runtime.stores.widgets.getState().saveConfig({
          widgetId: String(widgetId),
          zone: getTrackedZone(zoneName),
        });
      }
      await sendEvent('WIDGET_ADDED', widgetId);
    },
    async resizeWidget(widgetId: number, width: number) {
      installWidget(widgetId, width);
      await sendEvent('WIDGET_RESIZED', widgetId);
    },
    async removeWidget(widgetId: number) {
      mockWidgets.delete(widgetId);
      await sendEvent('WIDGET_DELETED', widgetId);
    },
  };
}
