import type { Files, PickResult, TextFile } from '@/services/files/types';

export interface FakeFiles extends Files {
  /** What the next pick returns. */
  pickResult: PickResult;
  sharedFiles: TextFile[];
  sharedZipFiles: Uint8Array[];
}

export function createFakeFileServices(): { files: FakeFiles } {
  const files: FakeFiles = {
    pickResult: { status: 'cancelled' },
    sharedFiles: [],
    sharedZipFiles: [],
    pickTextFile: async () => files.pickResult,
    shareTextFile: async (file) => void files.sharedFiles.push(file),
    async shareZipFile(_name, writeContent) {
      const chunks: Uint8Array[] = [];
      const result = await writeContent((bytes) => void chunks.push(bytes));
      files.sharedZipFiles.push(Uint8Array.from(chunks.flatMap((chunk) => [...chunk])));
      return result;
    },
    async deleteSharedFiles() {
      files.sharedZipFiles = [];
      files.sharedFiles = [];
    },
  };
  return { files };
}
