import type { ImportAnswers, ImportQuestion } from '@evenweek/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Droplet from 'lucide-react-native/icons/droplet';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';

import { Card, ListCard, ListRow, Text, type IconComponent } from '@/design';
import { CardHeading } from '@/features/settings/CardHeading';

interface QuestionContent {
  icon: IconComponent;
  title: string;
  explanation: string;
  options: { label: string; example?: string; answer: ImportAnswers }[];
}

const QUESTIONS: Record<ImportQuestion['key'], QuestionContent> = {
  dateOrder: {
    icon: CalendarDays,
    title: 'Which comes first in the dates?',
    explanation: 'The dates can be read two ways. One of them is:',
    options: [
      { label: 'The day', example: '03/04 is 3 April', answer: { dateOrder: 'dayFirst' } },
      { label: 'The month', example: '03/04 is 4 March', answer: { dateOrder: 'monthFirst' } },
    ],
  },
  weightUnit: {
    icon: Scale,
    title: 'What unit is the weight in?',
    explanation: 'The file doesn’t say. Its first weight is:',
    options: [
      { label: 'Kilograms', answer: { weightUnit: 'kg' } },
      { label: 'Pounds', answer: { weightUnit: 'lb' } },
      { label: 'Stone', answer: { weightUnit: 'st' } },
    ],
  },
  waterUnit: {
    icon: Droplet,
    title: 'What unit is the water in?',
    explanation: 'The file doesn’t say. Its first daily total is:',
    options: [
      { label: 'Millilitres', answer: { waterUnit: 'ml' } },
      { label: 'Litres', answer: { waterUnit: 'l' } },
      { label: 'US fluid ounces', answer: { waterUnit: 'floz' } },
    ],
  },
};

interface ImportQuestionCardProps {
  question: ImportQuestion;
  onAnswer: (answer: ImportAnswers) => unknown;
}

export function ImportQuestionCard({ question, onAnswer }: ImportQuestionCardProps): ReactNode {
  const { icon, title, explanation, options } = QUESTIONS[question.key];
  return (
    <>
      <Card>
        <CardHeading icon={icon} title={title} subtitle={explanation} />
        <Text variant="figure" isCentered numberOfLines={2}>
          {question.sample}
        </Text>
      </Card>
      <ListCard>
        {options.map(({ label, example, answer }) => (
          <ListRow key={label} title={label} subtitle={example} onPress={() => onAnswer(answer)} />
        ))}
      </ListCard>
    </>
  );
}
