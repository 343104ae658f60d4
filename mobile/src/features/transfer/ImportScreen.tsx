import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { Button, EmptyState, ListCard, ListRow, LoadingState, Screen } from '@/design';

import { ImportPreview } from './ImportPreview';
import { ImportQuestionCard } from './ImportQuestionCard';
import { useImport } from './useImport';

const TITLE = 'Import data';

export function ImportScreen(): ReactNode {
  const { analysis, fileName, isReading, pickFile, answerQuestion } = useImport();

  if (isReading) {
    return (
      <Screen title={TITLE}>
        <LoadingState message="Reading your file" />
      </Screen>
    );
  }
  switch (analysis?.status) {
    case 'ready':
      return <ImportPreview plan={analysis.plan} fileName={fileName} onPickFile={pickFile} />;
    case 'question':
      return (
        <Screen
          title={TITLE}
          footer={<Button label="Choose another file" variant="plain" onPress={pickFile} />}
        >
          <ImportQuestionCard question={analysis.question} onAnswer={answerQuestion} />
        </Screen>
      );
    case 'failed':
      return (
        <Screen title={TITLE} footer={<Button label="Choose another file" onPress={pickFile} />}>
          <EmptyState
            icon={FileX}
            tone="danger"
            title="Nothing was imported"
            message={analysis.message}
          />
        </Screen>
      );
    default:
      return (
        <Screen title={TITLE} footer={<Button label="Choose a file" onPress={pickFile} />}>
          <EmptyState
            icon={FileUp}
            title="Bring your history with you"
            message="You’ll see what will be added before anything is saved. Nothing is added twice."
          />
          <ListCard>
            <ListRow
              icon={FileSpreadsheet}
              tone="fibre"
              title="From Shotsy"
              subtitle="Its CSV export, with shots, weight, symptoms, protein and water"
            />
            <ListRow
              icon={FileBraces}
              tone="gentle"
              title="From Evenweek"
              subtitle="A JSON or CSV file that you exported earlier"
            />
          </ListCard>
        </Screen>
      );
  }
}
