import {
  addReportMonths,
  formatReportMonth,
  getReportMonth,
  type ReportMonth,
} from '@evenweek/domain';
import Activity from 'lucide-react-native/icons/activity';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Syringe from 'lucide-react-native/icons/syringe';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';

import {
  Card,
  Column,
  Divider,
  IconButton,
  IconTile,
  Row,
  Skeleton,
  Text,
  type IconComponent,
  type Tone,
} from '@/design';
import { useToday } from '@/services/clock';

import { listSummaryItems, type SummaryItem } from './document/reportSummary';
import { useFirstReportMonth, useMonthlyReport } from './queries';

const ITEM_ICONS: Record<SummaryItem['label'], { icon: IconComponent; tone: Tone }> = {
  Doses: { icon: Syringe, tone: 'primary' },
  Weight: { icon: Weight, tone: 'water' },
  Protein: { icon: Utensils, tone: 'protein' },
  Symptoms: { icon: Activity, tone: 'gentle' },
};

function SummaryRow({ label, figure, details }: SummaryItem): ReactNode {
  return (
    <Row gap="md" accessible>
      <IconTile {...ITEM_ICONS[label]} />
      <Column isFlexible>
        <Row isSpaced isWrapping>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="bodyStrong">{figure}</Text>
        </Row>
        {details.length > 0 && (
          <Text variant="caption" color="textMuted">
            {details.join('\n')}
          </Text>
        )}
      </Column>
    </Row>
  );
}

/** Chooses the month, and shows the headline figures of its report. */
export function MonthCard({
  month,
  onChange,
}: {
  month: ReportMonth;
  onChange: (month: ReportMonth) => void;
}): ReactNode {
  const currentMonth = getReportMonth(useToday());
  const firstMonth = useFirstReportMonth() ?? currentMonth;
  const report = useMonthlyReport(month);
  return (
    <Card>
      <Row>
        <IconButton
          icon={ChevronLeft}
          variant="soft"
          accessibilityLabel="Previous month"
          isDisabled={month <= firstMonth}
          onPress={() => onChange(addReportMonths(month, -1))}
        />
        <Column isFlexible aria-live="polite">
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.2} isCentered>
            {formatReportMonth(month)}
          </Text>
          <Text variant="caption" color="textMuted" isCentered>
            {month === currentMonth ? 'Up to today' : 'The whole month'}
          </Text>
        </Column>
        <IconButton
          icon={ChevronRight}
          variant="soft"
          accessibilityLabel="Next month"
          isDisabled={month >= currentMonth}
          onPress={() => onChange(addReportMonths(month, 1))}
        />
      </Row>
      <Divider />
      {report ? (
        listSummaryItems(report).map((item) => <SummaryRow key={item.label} {...item} />)
      ) : (
        <Skeleton height={220} />
      )}
    </Card>
  );
}
