import type { ReactNode } from 'react';

import { Card, ListCard, ListRow, Screen, Text } from '@/design';
import { useServices } from '@/services/services';

import { CardHeading } from './CardHeading';
import { CREDITS, PRIVACY_STATEMENTS, WELLNESS_STATEMENTS, type Statement } from './statements';

function StatementScreen({
  title,
  statements,
}: {
  title: string;
  statements: readonly Statement[];
}): ReactNode {
  return (
    <Screen title={title}>
      {statements.map(({ text, ...heading }) => (
        <Card key={heading.title}>
          <CardHeading {...heading} />
          <Text color="textMuted">{text}</Text>
        </Card>
      ))}
    </Screen>
  );
}

export function PrivacyScreen(): ReactNode {
  return <StatementScreen title="Privacy" statements={PRIVACY_STATEMENTS} />;
}

export function WellnessScreen(): ReactNode {
  return <StatementScreen title="Wellness statement" statements={WELLNESS_STATEMENTS} />;
}

export function CreditsScreen(): ReactNode {
  const { openUrl } = useServices();
  return (
    <Screen title="Credits">
      <Text color="textMuted">Evenweek is built on work that others have shared.</Text>
      <ListCard>
        {CREDITS.map(({ title, detail, url }) => (
          <ListRow key={title} title={title} subtitle={detail} onPress={() => openUrl(url)} />
        ))}
      </ListCard>
    </Screen>
  );
}
