import { openURL } from 'expo-linking';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import {
  getStorageDashboardUrl,
  STORAGE_KINDS,
  type StorageItem,
  type StorageKind,
} from '@/cloudflare/storage';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CopyRow, DetailRow } from '@/components/DetailRow';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { SkeletonRows } from '@/components/Skeleton';
import { useActiveAccount } from '@/hooks/useAccounts';
import { useIsPro } from '@/hooks/usePro';
import { useStorageGroup } from '@/hooks/useStorage';
import { formatInteger, MISSING_VALUE } from '@/lib/formatNumber';
import { joinDetails } from '@/lib/joinDetails';
import {
  formatCreationDate,
  formatLocation,
  formatSize,
  STORAGE_KIND_STYLES,
} from './storageLabels';
import { StorageLocked } from './StorageLocked';

const ID_LABELS = { r2: 'Bucket name', d1: 'Database ID', kv: 'Namespace ID' };

const SKELETON = <SkeletonRows rowCount={4} hasTile={false} />;

const NOT_FOUND = (
  <Notice
    icon={CircleSlash}
    title="Not in this account"
    message="It was deleted, or it belongs to another account."
  />
);

type DetailsProps = { accountId: string; item: StorageItem };

function ItemDetails({ accountId, item }: DetailsProps): ReactNode {
  const { id, kind, name, sizeBytes, entryCount } = item;
  return (
    <>
      <Card>
        <DetailRow label="Size" value={formatSize(sizeBytes)} />
        {kind !== 'd1' && (
          <DetailRow
            label={kind === 'r2' ? 'Objects' : 'Keys'}
            value={
              entryCount === undefined
                ? MISSING_VALUE
                : formatInteger(entryCount)
            }
          />
        )}
        <DetailRow label="Location" value={formatLocation(item)} />
        <DetailRow label="Created" value={formatCreationDate(item)} />
        <CopyRow label={ID_LABELS[kind]} value={kind === 'r2' ? name : id} />
      </Card>
      <Button
        variant="secondary"
        icon={ExternalLink}
        label="Open at Cloudflare"
        onPress={() => openURL(getStorageDashboardUrl(accountId, item))}
      />
    </>
  );
}

type Props = { accountId: string; kind: string; itemId: string };

function ItemSheet({
  accountId,
  kind,
  itemId,
}: Props & { kind: StorageKind }): ReactNode {
  const { listQuery, items } = useStorageGroup(accountId, kind);
  const item = items?.find(({ id }) => id === itemId);
  const { product, noun } = STORAGE_KIND_STYLES[kind];
  return (
    <Sheet
      title={item?.name ?? 'Storage'}
      subtitle={joinDetails(
        `${product} ${noun}`,
        item?.jurisdiction === 'eu' && 'EU jurisdiction',
      )}
    >
      <QueryState query={listQuery} skeleton={SKELETON}>
        {() =>
          item ? <ItemDetails accountId={accountId} item={item} /> : NOT_FOUND
        }
      </QueryState>
    </Sheet>
  );
}

/** A link to this sheet meets the same Pro and account checks as the tab. */
export function StorageItemSheet(props: Props): ReactNode {
  const isPro = useIsPro();
  const accountQuery = useActiveAccount();
  const kind = STORAGE_KINDS.find(candidate => candidate === props.kind);
  const account = accountQuery.data;

  if (isPro && kind && account && account.id === props.accountId)
    return <ItemSheet {...props} kind={kind} />;
  return (
    <Sheet title="Storage">
      {isPro ? (
        <QueryState query={accountQuery} skeleton={SKELETON}>
          {() => NOT_FOUND}
        </QueryState>
      ) : (
        <StorageLocked />
      )}
    </Sheet>
  );
}
