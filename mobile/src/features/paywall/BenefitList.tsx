import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Phone from 'lucide-react-native/icons/phone';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';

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
    title: 'Nora, whenever you need her',
    detail: 'Live calls and unlimited messages',
  },
  {
    icon: Camera,
    tone: 'fibre',
    title: 'Log a meal in seconds',
    detail: 'Protein and fibre from a photo or a sentence',
  },
  {
    icon: ChartLine,
    tone: 'gentle',
    title: 'See what is changing',
    detail: 'Trends, patterns and a monthly report',
  },
] as const;

export function BenefitList(): ReactNode {
  return (
    <Card>
      {BENEFITS.map(({ icon, tone, title, detail }) => (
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
