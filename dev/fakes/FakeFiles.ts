import type { Files, PickedFile } from '@/services/types';

type TextFile = { name: string; text: string };

export class FakeFiles implements Files {
  /** What the picker returns. Undefined stands for a cancelled picker. */
  fileToPick?: TextFile;
  readonly sharedFiles: TextFile[] = [];

  async pickFile(): Promise<PickedFile | undefined> {
    if (!this.fileToPick) return undefined;
    const { name, text } = this.fileToPick;
    return {
      name,
      sizeBytes: new TextEncoder().encode(text).length,
      readText: async () => text,
    };
  }

  async shareTextFile(name: string, text: string): Promise<void> {
    this.sharedFiles.push({ name, text });
  }
}
