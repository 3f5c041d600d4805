import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FieldError } from '@/components/FieldError';
import { ImportIllustration } from '@/components/illustrations/ImportIllustration';
import { countBytes } from '@/dns/txt';
import {
  FILE_TOO_LARGE_MESSAGE,
  MAX_ZONE_FILE_BYTES,
} from '@/dns/zone-file/parseZoneFile';
import { useWrite } from '@/hooks/useWrite';
import { getErrorMessage, UserFacingError } from '@/lib/errors';
import { useServices } from '@/services/ServicesContext';
import type { Files } from '@/services/types';

export type ImportSource = { name: string; text: string };

async function readFile(files: Files): Promise<ImportSource | undefined> {
  const file = await files.pickFile();
  if (!file) return undefined;
  if (file.sizeBytes > MAX_ZONE_FILE_BYTES)
    throw new UserFacingError(FILE_TOO_LARGE_MESSAGE);
  const text = await file.readText().catch((cause: unknown) => {
    throw new UserFacingError(
      `${file.name} can’t be read. Save it as UTF-8 text and try again.`,
      { cause },
    );
  });
  if (text.trim() === '') throw new UserFacingError(`${file.name} is empty.`);
  return { name: file.name, text };
}

async function readClipboard(): Promise<ImportSource> {
  const text = await getStringAsync();
  if (text.trim() === '')
    throw new UserFacingError(
      'The clipboard has no text. Copy the zone file first.',
    );
  if (countBytes(text) > MAX_ZONE_FILE_BYTES)
    throw new UserFacingError(FILE_TOO_LARGE_MESSAGE);
  return { name: 'Pasted text', text };
}

type Props = { onPick: (source: ImportSource) => void };

export function SourcePicker({ onPick }: Props): ReactNode {
  const { files } = useServices();
  const [errorMessage, setErrorMessage] = useState<string>();
  const load = useWrite(
    async (readSource: () => Promise<ImportSource | undefined>) => {
      setErrorMessage(undefined);
      const source = await readSource();
      if (source) onPick(source);
    },
    error => setErrorMessage(getErrorMessage(error)),
  );

  return (
    <EmptyState
      illustration={<ImportIllustration />}
      title="Choose a zone file"
      message="Use a BIND export from your registrar, another DNS host or Zonelight. You review every change first."
    >
      <Button
        icon={FolderOpen}
        label="Choose file"
        isDisabled={load.isPending}
        onPress={() => load.run(() => readFile(files))}
      />
      <Button
        variant="secondary"
        icon={ClipboardPaste}
        label="Paste from clipboard"
        isDisabled={load.isPending}
        onPress={() => load.run(readClipboard)}
      />
      <FieldError message={errorMessage} />
    </EmptyState>
  );
}
