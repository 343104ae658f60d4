import { formatCount } from '@evenweek/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import { useLocalValue } from '@/db/localValues';
import { Button, Column, Notice, Sheet, Text, type SheetProps } from '@/design';
import { useSignOut } from '@/features/account/useSignOut';
import { IS_DELETION_PENDING } from '@/features/deletion/pendingDeletion';
import { useIsOnline } from '@/services/useIsOnline';
import { useHasSyncFailed, useOutboxCounts } from '@/sync/useSyncStatus';

export function SignOutSheet({
  isOpen,
  onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactNode {
  const signOut = useSignOut();
  const { unsentCount, rejectedCount } = useOutboxCounts();
  const hasSyncFailed = useHasSyncFailed();
  const isOnline = useIsOnline();
  const isSending = isOnline && !hasSyncFailed && unsentCount > rejectedCount;
  const isDeletionPending = useLocalValue(IS_DELETION_PENDING) ?? false;
  const hasWarning = unsentCount > 0 || isDeletionPending;

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Sign out?">
      {isSending && (
        <Notice
          icon={CloudUpload}
          title="Sending your latest changes"
          message="Wait a moment. Signing out now would erase them."
        />
      )}
      {unsentCount > 0 && !isSending && (
        <Notice
          tone="danger"
          icon={CloudOff}
          title={`${formatCount(unsentCount, 'change hasn’t', 'changes haven’t')} been sent`}
          message="Anything unsent is only on this phone, and signing out erases it. Stay signed in and go online to send it, or export your data first."
        />
      )}
      {isDeletionPending && (
        <Notice
          tone="danger"
          title="Your account isn’t deleted yet"
          message="Signing out drops your request. You’d need to sign in and ask again."
        />
      )}
      {!hasWarning && (
        <Text color="textMuted">
          Your logs are saved to your account. This phone’s copy is removed and reminders stop until
          you sign in again.
        </Text>
      )}
      <Column gap="sm">
        <Button
          label={hasWarning ? 'Sign out anyway' : 'Yes, sign out'}
          variant={hasWarning ? 'dangerSoft' : 'primary'}
          onPress={signOut}
        />
        <Button
          label="Stay signed in"
          variant={hasWarning ? 'primary' : 'outline'}
          onPress={onClose}
        />
      </Column>
    </Sheet>
  );
}
