import type { LucideIcon } from 'lucide-react-native';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import Link from 'lucide-react-native/icons/link';
import Server from 'lucide-react-native/icons/server';
import Tag from 'lucide-react-native/icons/tag';
import type { PurgeKind } from '@/cloudflare/purge';
import { formatCount } from '@/lib/formatNumber';

export const PURGE_KINDS: PurgeKind[] = ['files', 'hosts', 'tags', 'prefixes'];

type PurgeKindDetails = {
  icon: LucideIcon;
  label: string;
  singular: string;
  plural: string;
  summary: string;
  instructions: string;
  getPlaceholder: (zoneName: string) => string;
};

export const PURGE_KIND_DETAILS: Record<PurgeKind, PurgeKindDetails> = {
  files: {
    icon: Link,
    label: 'URLs',
    singular: 'URL',
    plural: 'URLs',
    summary: 'Single pages and files',
    instructions:
      'One address per line, exactly as visitors request it. Write a space in an address as %20.',
    getPlaceholder: zoneName => `${zoneName}/pricing\n${zoneName}/app.css`,
  },
  hosts: {
    icon: Server,
    label: 'Hosts',
    singular: 'host',
    plural: 'hosts',
    summary: 'Everything on a subdomain',
    instructions:
      'One host per line. Every cached page and file on that host is removed.',
    getPlaceholder: zoneName => `www.${zoneName}\nimages.${zoneName}`,
  },
  tags: {
    icon: Tag,
    label: 'Tags',
    singular: 'tag',
    plural: 'tags',
    summary: 'Files that your server has tagged',
    instructions:
      'One tag per line. Files served with that tag in their Cache-Tag header are removed.',
    getPlaceholder: () => 'blog\nproduct-images',
  },
  prefixes: {
    icon: FolderTree,
    label: 'Prefixes',
    singular: 'prefix',
    plural: 'prefixes',
    summary: 'Everything under a path',
    instructions:
      'One host and path per line. Every cached page and file under that path is removed.',
    getPlaceholder: zoneName => `${zoneName}/assets\n${zoneName}/blog`,
  },
};

export function parsePurgeKind(param: string | undefined): PurgeKind {
  return PURGE_KINDS.find(kind => kind === param) ?? 'files';
}

/** (3, 'files') -> "3 URLs" */
export function formatEntryCount(count: number, kind: PurgeKind): string {
  const { singular, plural } = PURGE_KIND_DETAILS[kind];
  return formatCount(count, singular, plural);
}
