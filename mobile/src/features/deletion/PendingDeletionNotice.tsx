import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { useLocalValue, writeLocalValue } from '@/db/localValues';
import { useStore } from '@/db/store';
import { Button, Notice } from '@/design';

import { IS_DELETION_PENDING, useDeletionAttempts } from './pendingDeletion';

function DeletionProgress(): ReactNode {
  const store = useStore();
  const { hasFailed, isAttempting, retryNow } = useDeletionAttempts();
  if (!hasFailed)
    return (
      <Notice
        tone="danger"
        icon={Hourglass}
        title="Deleting your account"
        message="This takes a moment."
      />
    );
  return (
    <Notice
      tone="danger"
      icon={CloudOff}
      title="Your account is waiting to be deleted"
      message="We couldn’t reach the server, so your data is still on this phone. Evenweek keeps trying while it’s open."
    >
      <Button
        label="Try now"
        variant="danger"
        isCompact
        isLoading={isAttempting}
        onPress={retryNow}
      />
      <Button
        label="Keep my account"
        variant="outline"
        isCompact
        isDisabled={isAttempting}
        onPress={() => writeLocalValue(store, IS_DELETION_PENDING, false)}
      />
    </Notice>
  );
}

/** Shows a pending deletion and carries it out. Renders nothing otherwise. */
export function PendingDeletionNotice(): ReactNode {
  return useLocalValue(IS_DELETION_PENDING) ? <DeletionProgress /> : null;
}
