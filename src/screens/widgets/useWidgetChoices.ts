import { useEffect, useState } from 'react';
import { isWidgetLocked } from '@/billing/freeTier';
import { useRuntime } from '@/hooks/useRuntime';
import { getZoneKey } from '@/services/widgetHost';
import { listZoneOptions } from '@/widgets/widgetCatalog';
import { getWidgetIndex } from '@/widgets/widgetContent';
import {
  getWidgetInputs,
  readZoneLists,
  type WidgetInputs,
} from '@/widgets/widgetInputs';
import type { ZoneOptionGroup } from './WidgetZonePicker';

type WidgetChoices = {
  groups: ZoneOptionGroup[];
  selectedKey: string | undefined;
  isOverLimit: boolean;
};

function getChoices(inputs: WidgetInputs, widgetId: string): WidgetChoices {
  const zone = inputs.configs.find(
    config => config.widgetId === widgetId,
  )?.zone;
  return {
    groups: inputs.credentials.map(credential => ({
      credential,
      options: listZoneOptions(inputs, credential),
    })),
    selectedKey: zone && getZoneKey(zone),
    isOverLimit: isWidgetLocked(getWidgetIndex(inputs, widgetId), inputs.isPro),
  };
}

/** Lists the cached zones of all credentials. Returns undefined until they are read from storage. */
export function useWidgetChoices(widgetId: string): WidgetChoices | undefined {
  const runtime = useRuntime();
  const [inputs, setInputs] = useState<WidgetInputs>();
  useEffect(() => {
    void readZoneLists(runtime).then(zoneLists =>
      setInputs(getWidgetInputs(runtime, zoneLists)),
    );
  }, [runtime]);
  return inputs && getChoices(inputs, widgetId);
}
