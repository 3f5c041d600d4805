import { useCallback, useEffect, useState } from 'react';
import type { DnsRecord } from '@/dns/types';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useStores } from '@/hooks/useRuntime';
import { useToggleSet } from '@/hooks/useToggleSet';

type RecordSelection = {
  /** Undefined outside the selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  /** Starts the selection mode, as `toggleRecord` does. */
  selectIds: (ids: string[]) => void;
  toggleRecord: (record: DnsRecord) => void;
  endSelection: () => void;
};

export function useRecordSelection(): RecordSelection {
  const { dnsHistory } = useStores();
  const [isSelecting, setIsSelecting] = useState(false);
  const { items, toggleItem, setItems } = useToggleSet<string>();

  const toggleRecord = useCallback(
    (record: DnsRecord) => {
      setIsSelecting(true);
      if (!record.isReadOnly) toggleItem(record.id);
    },
    [toggleItem],
  );
  const endSelection = useCallback(() => {
    setIsSelecting(false);
    setItems(new Set());
  }, [setItems]);

  useAndroidBack(isSelecting, endSelection);
  // The selection outlasts a review that is closed, and ends with one that is applied.
  useEffect(
    () => (isSelecting ? dnsHistory.subscribe(endSelection) : undefined),
    [isSelecting, dnsHistory, endSelection],
  );

  return {
    selectedIds: isSelecting ? items : undefined,
    selectIds(ids) {
      setIsSelecting(true);
      setItems(new Set(ids));
    },
    toggleRecord,
    endSelection,
  };
}
