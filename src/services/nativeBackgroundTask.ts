import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { WIDGET_REFRESH_MINUTES } from './widgetHost';

const TASK_NAME = 'refresh-widgets';

/** Must run while the entry module loads, because the system starts the task without mounting the UI. */
export function defineBackgroundRefresh(refresh: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    await refresh();
    return BackgroundTaskResult.Success;
  });
}

export function setBackgroundRefreshEnabled(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? registerTaskAsync(TASK_NAME, { minimumInterval: WIDGET_REFRESH_MINUTES })
    : unregisterTaskAsync(TASK_NAME);
}
