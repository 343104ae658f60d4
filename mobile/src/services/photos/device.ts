import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { pickResizedPhoto } from './pickResizedPhoto';
import type { PhotoServices } from './types';

function deleteCachedFile(uri: string): void {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

async function sendAsForm<Result>(
  jpegBase64: string,
  send: (form: FormData) => Promise<Result>,
): Promise<Result> {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.create();
  file.write(jpegBase64, { encoding: 'base64' });
  const form = new FormData();
  // React Native's FormData takes a file reference where the DOM typings expect a Blob.
  form.append('photo', { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  try {
    return await send(form);
  } finally {
    deleteCachedFile(file.uri);
  }
}

export function createDevicePhotoServices(): PhotoServices {
  return {
    photos: { pickPhoto: (source) => pickResizedPhoto(source, deleteCachedFile), sendAsForm },
  };
}
