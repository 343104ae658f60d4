import { formatCount } from '@evenweek/domain';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Icon, Notice, Row, SIZE, SPACING, Text, type IconComponent } from '@/design';
import { useIsOnline } from '@/services/useIsOnline';
import { useHasSyncFailed, useOutboxCounts } from '@/sync/useSyncStatus';

import { RejectedChangesSheet } from './RejectedChangesSheet';

function describeStatus(
  isOnline: boolean,
  hasFailed: boolean,
  unsentCount: number,
): { icon: IconComponent; text: string } {
  const savedText = `${formatCount(unsentCount, 'change')} saved on this phone`;
  if (!isOnline)
    return {
      icon: CloudOff,
      text: unsentCount > 0 ? `Offline · ${savedText}` : 'Offline · you can keep logging',
    };
  if (hasFailed)
    return {
      icon: CloudOff,
      text: unsentCount > 0 ? `Can’t sync right now · ${savedText}` : 'Can’t sync right now',
    };
  return unsentCount > 0
    ? { icon: CloudUpload, text: 'Syncing…' }
    : { icon: CloudCheck, text: 'Everything is synced' };
}

/** One quiet line, which becomes a notice only when the server has refused a change. */
export function SyncStatus(): ReactNode {
  const { unsentCount, rejectedCount } = useOutboxCounts();
  const { icon, text } = describeStatus(useIsOnline(), useHasSyncFailed(), unsentCount);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {rejectedCount > 0 ? (
        <Notice
          tone="full"
          icon={CloudAlert}
          title={`${formatCount(rejectedCount, 'change')} couldn’t sync`}
          message="Nothing is lost. It’s saved on this phone, but not on your other devices."
        >
          <Button label="Review" variant="outline" isCompact onPress={() => setIsSheetOpen(true)} />
        </Notice>
      ) : (
        <Row style={styles.line}>
          <Icon icon={icon} color="textMuted" size={SIZE.iconSmall} />
          <Text variant="caption" color="textMuted" style={styles.text}>
            {text}
          </Text>
        </Row>
      )}
      <RejectedChangesSheet
        isOpen={isSheetOpen && rejectedCount > 0}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center', paddingVertical: SPACING.xs },
  text: { flexShrink: 1 },
});
