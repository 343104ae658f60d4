import { useEffect } from 'react';
import { AppState } from 'react-native';

import { ApiError, useApi } from '@/api/client';
import { useStore } from '@/db/store';
import { showUnexpectedError } from '@/design';
import { useServices } from '@/services/services';

import { pruneLocalPhotos, uploadPendingPhotos } from './photoUploads';

/** A photo that the server did not take stays on the phone, and is sent again at the next trigger. */
function reportFailure(error: unknown): void {
  if (!(error instanceof ApiError)) showUnexpectedError(error);
}

/** Uploads the photos of saved meals at launch, after a save, on reconnection and on return to the app. Mount it once. */
export function useMealPhotoUploads(): void {
  const store = useStore();
  const api = useApi();
  const { photos, network } = useServices();

  useEffect(() => {
    let queue = pruneLocalPhotos(store, Date.now()).catch(reportFailure);
    function enqueueUploads(): void {
      queue = queue.then(() => uploadPendingPhotos({ store, api, photos })).catch(reportFailure);
    }
    enqueueUploads();
    const unsubscribeStore = store.subscribe(
      ({ topics, isLocalWrite }) => isLocalWrite && topics.has('mealLog') && enqueueUploads(),
    );
    const unsubscribeNetwork = network.subscribe((isOnline) => isOnline && enqueueUploads());
    const appStateSubscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && enqueueUploads(),
    );
    return () => {
      unsubscribeStore();
      unsubscribeNetwork();
      appStateSubscription.remove();
    };
  }, [store, api, photos, network]);
}
