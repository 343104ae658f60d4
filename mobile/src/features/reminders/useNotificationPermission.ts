import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { NotificationPermission } from '@/services/notifications/types';
import { useServices } from '@/services/services';

const QUERY_KEY = ['notificationPermission'];

interface PermissionState {
  /** Undefined until it is read. */
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt, if the system still asks. */
  requestPermission: () => Promise<NotificationPermission>;
}

/** Reads the permission again on each return to the app, since it can change in the phone's settings. */
export function useNotificationPermission(): PermissionState {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: notifications.getPermission,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && void refetch(),
    );
    return () => subscription.remove();
  }, [refetch]);

  async function requestPermission(): Promise<NotificationPermission> {
    const answer = await notifications.requestPermission();
    queryClient.setQueryData(QUERY_KEY, answer);
    return answer;
  }

  return { permission, requestPermission };
}
