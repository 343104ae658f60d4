import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileServices, PickResult } from './types';

const UNIFORM_TYPE_IDS = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

async function deleteSharedFiles(): Promise<void> {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

/**
 * The file outlives its share sheet, because the receiving app can read it later. The next file with the
 * same extension replaces it.
 */
function createSharedFile(name: string): File {
  const directory = new Directory(getShareDirectory(), Paths.extname(name).slice(1));
  if (directory.exists) directory.delete();
  const file = new File(directory, name);
  file.create({ intermediates: true });
  return file;
}

async function pickTextFile(maximumByteCount: number): Promise<PickResult> {
  // No type filter: Android's file providers give a CSV file any of several types.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const [asset] = assets ?? [];
  if (!asset) return { status: 'cancelled' };
  const cachedCopy = new File(asset.uri);
  try {
    if (cachedCopy.size > maximumByteCount) return { status: 'tooLarge' };
    return { status: 'picked', file: { name: asset.name, text: await cachedCopy.text() } };
  } catch {
    // iOS throws for bytes that are not text.
    return { status: 'unreadable' };
  } finally {
    if (cachedCopy.exists) cachedCopy.delete();
  }
}

export function createDeviceFileServices(): FileServices {
  return {
    files: {
      pickTextFile,
      deleteSharedFiles,
      async shareTextFile({ name, text }, mimeType) {
        const file = createSharedFile(name);
        file.write(text);
        await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDS[mimeType] });
      },
      async shareZipFile(name, writeContent) {
        const file = createSharedFile(name);
        const result = await writeContent((bytes) => file.write(bytes, { append: true }));
        await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
        return result;
      },
    },
  };
}
