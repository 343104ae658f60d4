import {
  formatReportMonth,
  getDefaultPaperSize,
  getLocalDate,
  getReportMonth,
  formatRelativeDate,
  type PaperSize,
  type ReportMonth,
} from '@evenweek/domain';
import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';

import {
  Button,
  Card,
  ListCard,
  ListRow,
  Notice,
  playHaptic,
  Screen,
  SectionHeader,
  SegmentedControl,
  Text,
  type Option,
} from '@/design';
import { PremiumOffer } from '@/features/premium/PremiumOffer';
import { useIsPremium } from '@/features/premium/useIsPremium';
import { useProfile } from '@/features/profile/queries';
import { useTimeZone, useToday } from '@/services/clock';

import { MonthCard } from './MonthCard';
import { usePastReports } from './queries';
import { ReportSheet } from './ReportSheet';
import { useReportActions } from './useReportActions';

const PAPER_OPTIONS: readonly Option<PaperSize>[] = [
  { value: 'a4', label: 'A4 paper' },
  { value: 'letter', label: 'US Letter' },
];

function PastReports({ onOpen }: { onOpen: (month: ReportMonth) => void }): ReactNode {
  const reports = usePastReports();
  const isPremium = useIsPremium();
  const today = useToday();
  const timeZone = useTimeZone();
  if (!reports || (reports.length === 0 && !isPremium)) return null;
  return (
    <>
      <SectionHeader title="Past reports" />
      {reports.length === 0 ? (
        <Card>
          <Text color="textMuted">
            Reports you generate are kept here. They are made on your phone, so they work offline.
          </Text>
        </Card>
      ) : (
        <ListCard>
          {reports.map(({ id, month, createdAtMs }) => (
            <ListRow
              key={id}
              icon={FileText}
              title={formatReportMonth(month)}
              subtitle={`Made ${formatRelativeDate(getLocalDate(createdAtMs, timeZone), today)}`}
              onPress={() => onOpen(month)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

/** A member whose subscription has lapsed can still open the reports that they made. */
export function ReportScreen(): ReactNode {
  const isPremium = useIsPremium();
  const { region } = useProfile();
  const today = useToday();
  const [month, setMonth] = useState(getReportMonth(today));
  const [paperSize, setPaperSize] = useState(getDefaultPaperSize(region));
  const [openMonth, setOpenMonth] = useState<ReportMonth | null>(null);
  const actions = useReportActions(paperSize);
  const generation = useMutation({
    mutationFn: actions.generateReport,
    networkMode: 'always',
    onSuccess(_, generatedMonth) {
      playHaptic('logged');
      setOpenMonth(generatedMonth);
    },
  });

  const footer = (
    <>
      {generation.isError && (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          title="The PDF couldn’t be made"
          message="Your logs are safe. Check that your phone has free space, then try again."
        />
      )}
      <Button
        label="Generate PDF"
        icon={FileText}
        isLoading={generation.isPending}
        onPress={() => generation.mutate(month)}
      />
    </>
  );
  return (
    <Screen title="Monthly report" footer={isPremium && footer}>
      {isPremium ? (
        <>
          <MonthCard month={month} onChange={setMonth} />
          <SegmentedControl
            accessibilityLabel="Paper size"
            options={PAPER_OPTIONS}
            value={paperSize}
            onChange={setPaperSize}
          />
        </>
      ) : (
        <PremiumOffer feature="report" />
      )}
      <PastReports onOpen={setOpenMonth} />
      <ReportSheet month={openMonth} actions={actions} onClose={() => setOpenMonth(null)} />
    </Screen>
  );
}
