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
        // The file outlives this call, because the receiving app can read it after the sheet closes.
        await deleteSharedFiles();
        const file = new File(getShareDirectory(), name);
        file.create({ intermediates: true });
        file.write(text);
        await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDS[mimeType] });
      },
    },
  };
}
