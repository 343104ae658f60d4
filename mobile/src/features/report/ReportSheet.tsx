import { formatReportMonth, type ReportMonth } from '@evenweek/domain';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { Button, Column, Divider, ListRow, Notice, Sheet, Text } from '@/design';

import type { ReportActions } from './useReportActions';

interface ReportSheetProps {
  /** Null closes the sheet. */
  month: ReportMonth | null;
  actions: ReportActions;
  onClose: () => void;
}

function SheetContent({
  month,
  actions,
  onClose,
}: ReportSheetProps & { month: ReportMonth }): ReactNode {
  const [isMailUnavailable, setIsMailUnavailable] = useState(false);

  async function deleteReport(): Promise<void> {
    await actions.deleteReport(month);
    onClose();
  }

  return (
    <>
      <Text color="textMuted">
        Your PDF is ready. It holds health details, so send it only to people you trust.
      </Text>
      {isMailUnavailable && (
        <Notice
          tone="full"
          icon={Mail}
          title="No mail account on this phone"
          message="Tap Share PDF and choose your email app instead."
        />
      )}
      <Column>
        <ListRow
          icon={Printer}
          title="View or print"
          onPress={() => actions.previewReport(month)}
        />
        <Divider />
        <ListRow
          icon={Mail}
          title="Email it"
          onPress={async () => setIsMailUnavailable(!(await actions.emailReport(month)))}
        />
        <Divider />
        <ListRow icon={Trash} tone="danger" title="Delete report" onPress={deleteReport} />
      </Column>
      <Button label="Share PDF" icon={Share} onPress={() => actions.shareReport(month)} />
    </>
  );
}

export function ReportSheet({ month, actions, onClose }: ReportSheetProps): ReactNode {
  return (
    <Sheet
      isOpen={month !== null}
      onClose={onClose}
      title={month ? `${formatReportMonth(month)} report` : ''}
    >
      {month && <SheetContent month={month} actions={actions} onClose={onClose} />}
    </Sheet>
  );
}
