import type { PhotoPickResult, PhotoServices } from '@/services/photos/types';

export interface FakePhotoServices extends PhotoServices {
  setPhotoPickResult: (result: PhotoPickResult) => void;
}

export function createFakePhotoServices(): FakePhotoServices {
  let pickResult: PhotoPickResult = { status: 'picked', jpegBase64: '/9j/' };
  return {
    photos: {
      pickPhoto: async () => pickResult,
      sendAsForm: (_jpegBase64, send) => send(new FormData()),
    },
    setPhotoPickResult(result) {
      pickResult = result;
    },
  };
}
