import type { ReactNode } from 'react';

import { Column, IconTile, Row, Text, type IconComponent, type Tone } from '@/design';

interface CardHeadingProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  subtitle?: string;
}

export function CardHeading({ icon, tone, title, subtitle }: CardHeadingProps): ReactNode {
  return (
    <Row gap="md">
      <IconTile icon={icon} tone={tone} size={44} />
      <Column isFlexible gap="xxs">
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}
