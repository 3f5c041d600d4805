import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './types';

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
    await shareAsync(file.uri, {
      mimeType: 'text/plain',
      UTI: 'public.plain-text',
    });
  },
};
