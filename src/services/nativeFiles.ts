import { delay } from 'es-toolkit/promise';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './types';

const SHEET_DISMISSAL_MS = 400;

export const nativeFiles: Files = {
  async pickFile() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      readText: () => file.text(),
    };
  },
  async shareTextFile(name, text) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    // iOS would present the share sheet on a menu that is still closing, and dismiss both.
    await delay(SHEET_DISMISSAL_MS);
    await shareAsync(file.uri, {
      mimeType: 'text/plain',
      UTI: 'public.plain-text',
    });
  },
};
