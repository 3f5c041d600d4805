import Archive from 'lucide-react-native/icons/archive';
import Database from 'lucide-react-native/icons/database';
import KeySquare from 'lucide-react-native/icons/key-square';
import type { StorageItem } from '@/cloudflare/storage';
import { formatBytes, MISSING_VALUE } from '@/lib/formatNumber';
import { formatDate } from '@/lib/formatTime';

export const STORAGE_KIND_STYLES = {
  r2: {
    product: 'R2',
    noun: 'bucket',
    entryNoun: 'object',
    icon: Archive,
    color: 'primary',
  },
  d1: {
    product: 'D1',
    noun: 'database',
    entryNoun: undefined,
    icon: Database,
    color: 'pro',
  },
  kv: {
    product: 'KV',
    noun: 'namespace',
    entryNoun: 'key',
    icon: KeySquare,
    color: 'info',
  },
} as const;

const REGION_LABELS: Record<string, string> = {
  apac: 'Asia-Pacific',
  eeur: 'Eastern Europe',
  enam: 'Eastern North America',
  oc: 'Oceania',
  weur: 'Western Europe',
  wnam: 'Western North America',
};

const JURISDICTION_LABELS: Record<string, string> = {
  eu: 'European Union',
  fedramp: 'FedRAMP',
  us: 'United States',
};

export function formatLocation({
  kind,
  region = '',
  jurisdiction = '',
}: StorageItem): string {
  if (kind === 'kv' && !jurisdiction) return 'Global';
  return (
    REGION_LABELS[region] ?? JURISDICTION_LABELS[jurisdiction] ?? MISSING_VALUE
  );
}

export function formatSize(sizeBytes: number | undefined): string {
  return sizeBytes === undefined ? MISSING_VALUE : formatBytes(sizeBytes);
}

export function formatCreationDate({ createdAt }: StorageItem): string {
  return createdAt ? formatDate(createdAt) : MISSING_VALUE;
}
