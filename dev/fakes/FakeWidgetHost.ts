import type {
  InstalledWidget,
  WidgetHost,
  WidgetPayload,
} from '@/services/widgetHost';
import type { WidgetFamily } from '@/widgets/WidgetCard';
import { FakeSignal } from './FakeSignal';

export type FakeWidget = InstalledWidget & { family: WidgetFamily };

/** A home screen that gives each widget an id, as Android's does. It keeps its widgets in memory. */
export class FakeWidgetHost implements WidgetHost {
  readonly widgets = new FakeSignal<FakeWidget[]>([]);
  readonly payload = new FakeSignal<WidgetPayload | undefined>(undefined);
  private lastWidgetId = 0;

  /** Returns the new widget's id. */
  addWidget(family: WidgetFamily = 'medium'): string {
    this.lastWidgetId += 1;
    const widgetId = String(this.lastWidgetId);
    this.widgets.setValue([...this.widgets.getValue(), { widgetId, family }]);
    return widgetId;
  }

  removeWidget(widgetId: string): void {
    this.widgets.setValue(
      this.widgets.getValue().filter(widget => widget.widgetId !== widgetId),
    );
  }

  async listWidgets(): Promise<InstalledWidget[]> {
    return this.widgets.getValue();
  }

  async publishPayload(payload: WidgetPayload): Promise<void> {
    this.payload.setValue(payload);
  }
}
