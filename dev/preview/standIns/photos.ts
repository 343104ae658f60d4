import { pickResizedPhoto } from '@/services/photos/pickResizedPhoto';
import type { PhotoServices } from '@/services/photos/types';

export function createStandInPhotoServices(): PhotoServices {
  return {
    photos: {
      async pickPhoto(source) {
        // Expo reports the camera as always granted in a browser, which would hide the denied state.
        const { state } = await navigator.permissions.query({ name: 'camera' });
        if (source === 'camera' && state === 'denied') return { status: 'denied' };
        return pickResizedPhoto(source, (uri) => URL.revokeObjectURL(uri));
      },
      async sendAsForm(jpegBase64, send) {
        const bytes = Uint8Array.from(atob(jpegBase64), (character) => character.charCodeAt(0));
        const form = new FormData();
        form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
        return send(form);
      },
    },
  };
}
