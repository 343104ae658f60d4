import { createCsvExport, createJsonExport } from '@evenweek/domain';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { useStore } from '@/db/store';
import { Button, Card, Notice, Screen, Text } from '@/design';
import { useAccount } from '@/features/account/sessionManager';
import { CardHeading } from '@/features/settings/CardHeading';
import { getCurrentMoment } from '@/services/clock';
import { useServices } from '@/services/services';

import { PhotoExportCard } from './PhotoExportCard';
import { readAllRecords } from './queries';

type ExportFormat = 'csv' | 'json';

export function ExportScreen(): ReactNode {
  const { files, locale } = useServices();
  const store = useStore();
  const { email } = useAccount();
  const [busyFormat, setBusyFormat] = useState<ExportFormat | null>(null);

  async function shareExport(format: ExportFormat): Promise<void> {
    const { nowMs, today } = getCurrentMoment(locale);
    const records = await readAllRecords(store);
    const name = `evenweek-${today}.${format}`;
    if (format === 'csv')
      await files.shareTextFile({ name, text: createCsvExport(records) }, 'text/csv');
    else
      await files.shareTextFile(
        { name, text: createJsonExport(records, email, nowMs) },
        'application/json',
      );
  }

  async function startExport(format: ExportFormat): Promise<void> {
    if (busyFormat) return;
    setBusyFormat(format);
    await shareExport(format).finally(() => setBusyFormat(null));
  }

  return (
    <Screen title="Export your data">
      <Text color="textMuted">
        The spreadsheet and the backup each hold your doses, meals, water, symptoms, measurements,
        plans, conversations with Nora and settings.
      </Text>
      <Card>
        <CardHeading
          icon={FileSpreadsheet}
          tone="fibre"
          title="Spreadsheet"
          subtitle="Opens in Excel, Numbers or Google Sheets, with amounts in metric units."
        />
        <Button
          label="Export CSV"
          icon={Share}
          isLoading={busyFormat === 'csv'}
          onPress={() => startExport('csv')}
        />
      </Card>
      <Card>
        <CardHeading
          icon={FileBraces}
          tone="gentle"
          title="Backup"
          subtitle="Best for keeping, or for importing into Evenweek later."
        />
        <Button
          label="Export JSON"
          variant="soft"
          icon={Share}
          isLoading={busyFormat === 'json'}
          onPress={() => startExport('json')}
        />
      </Card>
      <PhotoExportCard />
      <Notice
        icon={LockOpen}
        tone="full"
        title="Keep exports somewhere private"
        message="They have no password, so anyone who has one can read it."
      />
    </Screen>
  );
}
