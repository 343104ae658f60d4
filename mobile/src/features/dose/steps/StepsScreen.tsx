import {
  buildTitrationTimeline,
  formatCount,
  formatDose,
  formatLocalDate,
  type DoseLog,
  type TimelineStep,
  type TitrationStep,
} from '@evenweek/domain';
import Check from 'lucide-react-native/icons/check';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  Badge,
  Button,
  Card,
  Column,
  createThemedStyles,
  EmptyState,
  Icon,
  ListRow,
  RADIUS,
  Row,
  Screen,
  Sheet,
  Text,
} from '@/design';
import { useToday } from '@/services/clock';

import { DoseStateScreen } from '../DoseStateScreen';
import { filterByMedication, type DoseState } from '../queries';
import { StepEditor } from './StepEditor';
import { STEPS_EXPLANATION } from './stepText';

const TITLE = 'Your steps';

function describeStep(
  { step, state }: TimelineStep,
  nextStep: TitrationStep | undefined,
  doses: readonly DoseLog[],
): string {
  const startText = `From ${formatLocalDate(step.startDate, 'd MMM yyyy')}`;
  if (state === 'future') return startText;
  const stepDoses = doses.filter(
    ({ localDate }) => localDate >= step.startDate && (!nextStep || localDate < nextStep.startDate),
  );
  return `${startText} · ${formatCount(stepDoses.length, 'dose')}`;
}

function TimelineRail({
  state,
  isFirst,
  isLast,
}: {
  state: TimelineStep['state'];
  isFirst: boolean;
  isLast: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.rail}>
      <View style={[styles.line, state !== 'future' && styles.elapsed, isFirst && styles.hidden]} />
      <View
        style={[
          styles.node,
          state === 'past' && styles.pastNode,
          state === 'current' && styles.currentNode,
        ]}
      >
        {state === 'past' && <Icon icon={Check} color="onPrimary" size={14} />}
      </View>
      <View style={[styles.line, state === 'past' && styles.elapsed, isLast && styles.hidden]} />
    </View>
  );
}

function StepsContent({ history, summary: { medication } }: DoseState): ReactNode {
  const today = useToday();
  const [editor, setEditor] = useState<{ step: TitrationStep | null } | null>(null);
  const steps = filterByMedication(history.titrationSteps, medication.id);
  const doses = filterByMedication(history.doses, medication.id);
  const timeline = buildTitrationTimeline(steps, today);
  return (
    <Screen
      title={TITLE}
      footer={<Button label="Add a step" icon={Plus} onPress={() => setEditor({ step: null })} />}
    >
      {timeline.length === 0 ? (
        <EmptyState icon={ListOrdered} title="No steps yet" message={STEPS_EXPLANATION} />
      ) : (
        <>
          <Card>
            <Row isSpaced isWrapping>
              <Text role="heading" variant="cardTitle">
                {medication.name}
              </Text>
              <Badge label={formatCount(timeline.length, 'step')} />
            </Row>
            <Column>
              {timeline.map((entry, index) => (
                <Row key={entry.step.id} gap="md">
                  <TimelineRail
                    state={entry.state}
                    isFirst={index === 0}
                    isLast={index === timeline.length - 1}
                  />
                  <Column isFlexible>
                    <ListRow
                      title={formatDose(entry.step.doseMg)}
                      subtitle={describeStep(entry, timeline[index + 1]?.step, doses)}
                      value={entry.state === 'current' ? 'Now' : undefined}
                      onPress={() => setEditor({ step: entry.step })}
                    />
                  </Column>
                </Row>
              ))}
            </Column>
          </Card>
          <Text variant="caption" color="textMuted" isCentered>
            {STEPS_EXPLANATION}
          </Text>
        </>
      )}
      <Sheet
        isOpen={editor !== null}
        onClose={() => setEditor(null)}
        title={editor?.step ? 'Edit step' : 'Add a step'}
      >
        <StepEditor
          medication={medication}
          steps={steps}
          step={editor?.step ?? null}
          onDone={() => setEditor(null)}
        />
      </Sheet>
    </Screen>
  );
}

export function StepsScreen(): ReactNode {
  return <DoseStateScreen title={TITLE} content={StepsContent} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  elapsed: { backgroundColor: colors.primary },
  hidden: { opacity: 0 },
  node: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.fieldBorder,
  },
  pastNode: { borderColor: colors.primary, backgroundColor: colors.primary },
  currentNode: { borderWidth: 7, borderColor: colors.primary },
}));
