import { useState } from 'react';
import { purgeEntries, type PurgeKind } from '@/cloudflare/purge';
import { parsePurgeList, type PurgeList } from '@/cloudflare/purgeList';
import type { Zone } from '@/cloudflare/zones';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { useWrite, type Write } from '@/hooks/useWrite';
import { getErrorMessage, UserFacingError } from '@/lib/errors';
import { formatCount, formatInteger } from '@/lib/formatNumber';
import { formatEntryCount, PURGE_KIND_DETAILS } from './purgeKinds';

const MAX_LISTED_ERRORS = 3;

type PurgeFailure = { title: string; cause: string };

type PurgeForm = {
  kind: PurgeKind;
  text: string;
  list: PurgeList;
  /** Set by `validateList`, and cleared by an edit. */
  fieldError: string | undefined;
  /** Set when the last purge left entries behind. `text` then holds only those. */
  failure: PurgeFailure | undefined;
  sentCount: number;
  write: Write<void>;
  changeKind: (kind: PurgeKind) => void;
  changeText: (text: string) => void;
  /** Returns whether the list can be purged. */
  validateList: () => boolean;
};

function getListError(
  { entries, errors }: PurgeList,
  kind: PurgeKind,
): string | undefined {
  if (errors.length === 0) {
    return entries.length === 0
      ? `Enter at least one ${PURGE_KIND_DETAILS[kind].singular}.`
      : undefined;
  }
  const lines = errors.slice(0, MAX_LISTED_ERRORS);
  const unlistedCount = errors.length - lines.length;
  if (unlistedCount > 0)
    lines.push(`And ${formatCount(unlistedCount, 'more problem')}.`);
  return lines.join('\n');
}

export function usePurgeForm(zone: Zone, initialKind: PurgeKind): PurgeForm {
  const [kind, setKind] = useState(initialKind);
  const [text, setText] = useState('');
  const [fieldError, setFieldError] = useState<string>();
  const [failure, setFailure] = useState<PurgeFailure>();
  const [sentCount, setSentCount] = useState(0);
  const { client } = useSession();
  const showToast = useToast();
  const closeForm = useDiscardGuard(text.trim() !== '');
  const list = parsePurgeList(text, kind, zone.name);

  const write = useWrite(async () => {
    setFailure(undefined);
    setSentCount(0);
    const { entries } = list;
    const { failedEntries, lastError } = await purgeEntries(
      client,
      zone.id,
      { kind, entries },
      setSentCount,
    );
    const totalText = formatEntryCount(entries.length, kind);
    if (failedEntries.length > 0) {
      const title =
        failedEntries.length === entries.length
          ? `${totalText} not purged`
          : `${formatInteger(failedEntries.length)} of ${totalText} not purged`;
      setText(failedEntries.join('\n'));
      setFailure({ title, cause: getErrorMessage(lastError) });
      throw new UserFacingError(title);
    }
    showToast({ kind: 'success', message: `Purged ${totalText}` });
    closeForm();
  });

  return {
    kind,
    text,
    list,
    fieldError,
    failure,
    sentCount,
    write,
    changeKind(nextKind) {
      if (write.isPending) return;
      setKind(nextKind);
      setFieldError(undefined);
    },
    changeText(nextText) {
      setText(nextText);
      setFieldError(undefined);
      setFailure(undefined);
    },
    validateList() {
      const error = getListError(list, kind);
      setFieldError(error);
      return error === undefined;
    },
  };
}
