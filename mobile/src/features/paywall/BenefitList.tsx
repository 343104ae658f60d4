import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import Phone from 'lucide-react-native/icons/phone';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';

import { useCapabilities } from '@/api/useCapabilities';
import { Card, Column, IconTile, Row, Text } from '@/design';

const BENEFITS = [
  {
    icon: Utensils,
    tone: 'protein',
    title: 'Meals that follow your dose',
    detail: 'A weekly plan, with the grocery list written',
  },
  {
    icon: Phone,
    tone: 'primary',
    title: 'Nora, at any hour',
    detail: 'Live calls and unlimited messages',
  },
  {
    icon: ChartLine,
    tone: 'gentle',
    title: 'See what is changing',
    detail: 'Weight trends and side-effect patterns',
  },
] as const;
const PHOTO_BENEFIT = {
  icon: Camera,
  tone: 'fibre',
  title: 'Log a meal from a photo',
  detail: 'Protein and fibre from a picture of your plate',
} as const;
const REPORT_BENEFIT = {
  icon: FileText,
  tone: 'fibre',
  title: 'A report for your prescriber',
  detail: 'Your month in one PDF, in one tap',
} as const;

export function BenefitList(): ReactNode {
  // Photo analysis is optional on the server, and is promised only where it works.
  const lastBenefit = useCapabilities()?.canAnalyzePhotos ? PHOTO_BENEFIT : REPORT_BENEFIT;
  return (
    <Card>
      {[...BENEFITS, lastBenefit].map(({ icon, tone, title, detail }) => (
        <Row key={title} gap="md">
          <IconTile icon={icon} tone={tone} />
          <Column isFlexible>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
