import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

export type Confirmation = {
  icon: LucideIcon;
  /** Names the object. */
  title: string;
  /** Names the consequence. */
  message: string;
  details?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Set for an action that sends nothing to Cloudflare. */
  isAvailableOffline?: boolean;
  /** The sheet shows progress, then closes. If this throws, it shows a toast and stays open for a retry. */
  onConfirm?: () => unknown;
  /** Runs once the confirmed sheet has been closed, unless `onConfirm` gave false. Use it to navigate. */
  onClosed?: () => void;
};

export type MenuItem = {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Set on every item of a picker. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Runs once the menu has been closed. */
  onPress: () => void;
};

export type Menu = { title: string; subtitle?: string; items: MenuItem[] };

/** Holds the callbacks of the generic sheets, which route params cannot carry. */
type SheetState = {
  confirmation?: Confirmation;
  menu?: Menu;
  onProUnlocked?: () => void;
};

export function createSheetStore(): StoreApi<SheetState> {
  return createStore<SheetState>()(() => ({}));
}
