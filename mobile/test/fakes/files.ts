import type { Files, PickResult, TextFile } from '@/services/files/types';

export interface FakeFiles extends Files {
  /** What the next pick returns. */
  pickResult: PickResult;
  sharedFiles: TextFile[];
}

export function createFakeFileServices(): { files: FakeFiles } {
  const files: FakeFiles = {
    pickResult: { status: 'cancelled' },
    sharedFiles: [],
    pickTextFile: async () => files.pickResult,
    shareTextFile: async (file) => void files.sharedFiles.push(file),
    async deleteSharedFiles() {
      files.sharedFiles = [];
    },
  };
  return { files };
}
