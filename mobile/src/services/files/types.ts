export interface TextFile {
  name: string;
  text: string;
}

export type PickResult =
  | { status: 'picked'; file: TextFile }
  | { status: 'cancelled' }
  | { status: 'tooLarge' }
  | { status: 'unreadable' };

export type AppendBytes = (bytes: Uint8Array) => void;

export interface Files {
  /** Lets the member choose a file, and reads it as UTF-8 unless it exceeds `maximumByteCount`. */
  pickTextFile: (maximumByteCount: number) => Promise<PickResult>;
  /** Opens the share sheet, from which the member can save or send `file`. */
  shareTextFile: (file: TextFile, mimeType: 'application/json' | 'text/csv') => Promise<void>;
  /** Shares the file that `writeContent` streams, and returns its result. If it rejects, nothing is shared. */
  shareZipFile: <Result>(
    name: string,
    writeContent: (appendBytes: AppendBytes) => Promise<Result>,
  ) => Promise<Result>;
  /** Deletes the copies that sharing left in the cache. */
  deleteSharedFiles: () => Promise<void>;
}

export interface FileServices {
  files: Files;
}
