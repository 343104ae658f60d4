import type { MeasurementType } from '@evenweek/domain';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';

import { Button, IconButton, Screen, Skeleton, useIsNarrow } from '@/design';
import { PremiumGate } from '@/features/premium/PremiumOffer';
import { PatternSummary } from '@/features/symptoms/PatternCards';

import { DoseStepsCard } from './DoseStepsCard';
import { GoalCard } from './GoalCard';
import { useLatestMeasurements } from './measurement/queries';
import { MeasurementSheet } from './MeasurementSheet';
import { MeasurementTiles } from './MeasurementTiles';
import { useProgressSummary } from './queries';
import { DEFAULT_TIMELINE_RANGE, useTimeline } from './timeline/useTimeline';
import { WeightCard } from './WeightCard';

/** Below this width, a labelled button would break the title. */
const FULL_HEADER_WIDTH = 240;

function ReportButton(): ReactNode {
  const isNarrow = useIsNarrow(FULL_HEADER_WIDTH);
  const buttonProps = {
    icon: FileText,
    variant: 'soft',
    onPress: () => router.push('/report'),
  } as const;
  if (isNarrow) return <IconButton accessibilityLabel="Report" {...buttonProps} />;
  return <Button label="Report" isCompact {...buttonProps} />;
}

function ProgressCards({ onAdd }: { onAdd: (type: MeasurementType) => void }): ReactNode {
  const [range, setRange] = useState(DEFAULT_TIMELINE_RANGE);
  const summary = useProgressSummary();
  const timeline = useTimeline(range);
  const latest = useLatestMeasurements();
  if (!summary || !timeline || !latest) {
    return (
      <>
        <Skeleton height={480} />
        <Skeleton height={110} />
      </>
    );
  }
  return (
    <>
      <WeightCard
        summary={summary.weight}
        steps={summary.doseSteps}
        timeline={timeline}
        range={range}
        onRangeChange={setRange}
        onAdd={() => onAdd('weight_kg')}
      />
      <MeasurementTiles latest={latest} onAdd={onAdd} />
      {summary.weight && <GoalCard summary={summary.weight} />}
      <DoseStepsCard steps={summary.doseSteps} />
      {/* It is below the fold, so its queries start only after the cards above are shown. */}
      <PatternSummary />
    </>
  );
}

export function ProgressScreen(): ReactNode {
  const [sheetType, setSheetType] = useState<MeasurementType | null>(null);
  return (
    <PremiumGate feature="progress" title="Progress" isTab>
      <Screen title="Progress" isTab headerRight={<ReportButton />}>
        <ProgressCards onAdd={setSheetType} />
        <MeasurementSheet
          isOpen={sheetType !== null}
          onClose={() => setSheetType(null)}
          initialType={sheetType ?? undefined}
        />
      </Screen>
    </PremiumGate>
  );
}
