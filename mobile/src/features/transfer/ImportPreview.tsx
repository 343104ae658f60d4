import { formatCount, formatNumber, type ImportPlan, type SkippedEntry } from '@evenweek/domain';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';

import { useStore } from '@/db/store';
import {
  Button,
  Card,
  ListCard,
  ListRow,
  navigateBack,
  Notice,
  Screen,
  SectionHeader,
  SwitchRow,
} from '@/design';
import { CardHeading } from '@/features/settings/CardHeading';
import { writeWithUndo } from '@/features/undo/undo';

import { summarizeAdditions } from './summarizeAdditions';

const FIRST_SKIPPED_COUNT = 5;
const SKIPPED_PAGE_SIZE = 50;
const SOURCE_TITLES = { evenweek: 'Evenweek export', shotsy: 'Shotsy export' };

function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}

function SkippedList({ entries }: { entries: readonly SkippedEntry[] }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(FIRST_SKIPPED_COUNT);
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title={`${formatEntryCount(entries.length)} skipped`} />
      <ListCard>
        {entries.slice(0, visibleCount).map(({ location, reason }, index) => (
          <ListRow key={index} title={location} subtitle={reason} />
        ))}
      </ListCard>
      {entries.length > visibleCount && (
        <Button
          label="Show more"
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + SKIPPED_PAGE_SIZE)}
        />
      )}
    </>
  );
}

interface ImportPreviewProps {
  plan: ImportPlan;
  fileName: string;
  onPickFile: () => unknown;
}

export function ImportPreview({ plan, fileName, onPickFile }: ImportPreviewProps): ReactNode {
  const store = useStore();
  const [isRestoringSettings, setIsRestoringSettings] = useState(true);
  const [isSaving, setIsSaving] = useState(false);
  const { additions, adjustments, settingsChanges, duplicateCount, ignoredColumns } = plan;
  const writes = [...additions, ...adjustments, ...(isRestoringSettings ? settingsChanges : [])];
  const hasAdditions = additions.length > 0;

  async function saveImport(): Promise<void> {
    setIsSaving(true);
    const message = hasAdditions
      ? `Added ${formatEntryCount(additions.length)}`
      : 'Settings restored';
    await writeWithUndo(store, writes, message).finally(() => setIsSaving(false));
    navigateBack();
  }

  const footer = (
    <>
      {writes.length > 0 && (
        <Button
          label={hasAdditions ? `Add ${formatEntryCount(additions.length)}` : 'Restore settings'}
          isLoading={isSaving}
          onPress={saveImport}
        />
      )}
      <Button
        label="Choose another file"
        variant={writes.length > 0 ? 'plain' : 'primary'}
        onPress={onPickFile}
      />
    </>
  );
  return (
    <Screen title="Check your import" footer={footer}>
      <Card>
        <CardHeading icon={FileText} title={SOURCE_TITLES[plan.source]} subtitle={fileName} />
      </Card>
      <SectionHeader title={hasAdditions ? 'Will be added' : 'Nothing new to add'} />
      {hasAdditions && (
        <ListCard>
          {summarizeAdditions(additions).map(({ title, icon, tone, count, dateRange }) => (
            <ListRow
              key={title}
              icon={icon}
              tone={tone}
              title={title}
              subtitle={dateRange}
              value={formatNumber(count)}
            />
          ))}
        </ListCard>
      )}
      {duplicateCount > 0 && (
        <Notice
          icon={Check}
          message={`You already have ${formatEntryCount(duplicateCount)} from this file. Nothing is added twice.`}
        />
      )}
      {settingsChanges.length > 0 && (
        <ListCard>
          <SwitchRow
            title="Restore settings"
            subtitle="Replaces your profile, targets, reminders, meal plan and food preferences, including allergies, with the file’s."
            isOn={isRestoringSettings}
            onChange={setIsRestoringSettings}
          />
        </ListCard>
      )}
      <SkippedList entries={plan.skippedEntries} />
      {ignoredColumns.length > 0 && (
        <Notice
          tone="full"
          title="Columns left out"
          message={`Evenweek has no place for ${ignoredColumns.slice(0, SKIPPED_PAGE_SIZE).join(', ')}.`}
        />
      )}
    </Screen>
  );
}
