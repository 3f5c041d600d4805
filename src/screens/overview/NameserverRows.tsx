import type { ReactNode } from 'react';
import { CopyRow } from '@/components/DetailRow';

type Props = { nameServers: string[] };

/** Goes inside a `Card`. */
export function NameserverRows({ nameServers }: Props): ReactNode {
  return nameServers.map(nameServer => (
    <CopyRow
      key={nameServer}
      label="Nameserver"
      value={nameServer}
      isLabelHidden
    />
  ));
}
