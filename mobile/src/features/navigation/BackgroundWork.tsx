import { useMealPhotoUploads } from '@/features/meals/photos/useMealPhotoUploads';
import { usePurchaseUpdates } from '@/features/paywall/usePurchaseUpdates';
import { usePlanMaintenance } from '@/features/plan/usePlanMaintenance';
import { useProfileTimeZone } from '@/features/profile/useProfileTimeZone';
import { useReminderReconciliation } from '@/features/reminders/useReminderReconciliation';
import { useSurfaceSync } from '@/features/surfaces/useSurfaceSync';

/** The upkeep that runs while a member is signed in. It is a leaf, so its updates re-render no screen. */
export function BackgroundWork(): null {
  useProfileTimeZone();
  usePurchaseUpdates();
  useMealPhotoUploads();
  usePlanMaintenance();
  useReminderReconciliation();
  useSurfaceSync();
  return null;
}
