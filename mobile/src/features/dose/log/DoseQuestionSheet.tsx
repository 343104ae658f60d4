import { formatDose, formatLocalDate, getDoseNoun } from '@evenweek/domain';
import type { ReactNode } from 'react';

import { Button, Column, ConfirmSheet, Sheet, Text } from '@/design';
import { useToday } from '@/services/clock';

import { formatDoseMoment } from '../doseText';
import type { DoseQuestion, DoseRequest } from '../recordDose';

interface DoseQuestionSheetProps {
  question: DoseQuestion | null;
  onAnswer: (answer: Pick<DoseRequest, 'isDuplicateConfirmed' | 'scheduledDate'>) => Promise<void>;
  onClose: () => void;
}

export function DoseQuestionSheet({
  question,
  onAnswer,
  onClose,
}: DoseQuestionSheetProps): ReactNode {
  const today = useToday();
  const noun = getDoseNoun(question?.medication.route ?? 'injection');
  const duplicateOf = question?.status === 'duplicate' ? question.duplicateOf : null;
  return (
    <>
      <ConfirmSheet
        isOpen={duplicateOf !== null}
        onClose={onClose}
        title={`Log a second ${noun}?`}
        message={
          duplicateOf
            ? `You already logged ${formatDose(duplicateOf.doseMg)} ${formatDoseMoment(duplicateOf, today)}. If you did take two, contact your prescriber or pharmacist now.`
            : ''
        }
        confirmLabel="Log it anyway"
        cancelLabel="Don’t log"
        onConfirm={() => onAnswer({ isDuplicateConfirmed: true })}
      />
      <Sheet
        isOpen={question?.status === 'ambiguous'}
        onClose={onClose}
        title={`Which ${noun} is this?`}
      >
        <Text color="textMuted">
          It falls between two scheduled days. Your answer sets the countdown to the next one.
        </Text>
        {question?.status === 'ambiguous' && (
          <Column gap="sm">
            <Button
              variant="soft"
              label={`Late, for ${formatLocalDate(question.lateForDate, 'EEEE d MMM')}`}
              onPress={() => onAnswer({ scheduledDate: question.lateForDate })}
            />
            <Button
              variant="soft"
              label={`Early, for ${formatLocalDate(question.earlyForDate, 'EEEE d MMM')}`}
              onPress={() => onAnswer({ scheduledDate: question.earlyForDate })}
            />
          </Column>
        )}
      </Sheet>
    </>
  );
}
