import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '@/services/types';

/** Picks through the browser's file dialog, and shares by downloading. */
export const browserFiles: Files = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return (
      file && {
        name: file.name,
        sizeBytes: file.size,
        readText: () => file.text(),
      }
    );
  },
  async shareTextFile(name, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/plain' }));
    link.download = name;
    link.click();
  },
};
