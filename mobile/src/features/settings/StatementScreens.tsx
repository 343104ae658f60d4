import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card, ListCard, ListRow, Screen, Text } from '@/design';
import { useServices } from '@/services/services';

import { CardHeading } from './CardHeading';
import { CREDITS, PRIVACY_STATEMENTS, WELLNESS_STATEMENTS, type Statement } from './statements';

interface StatementScreenProps {
  title: string;
  statements: readonly Statement[];
  /** Links to related screens. */
  children: ReactNode;
}

function StatementScreen({ title, statements, children }: StatementScreenProps): ReactNode {
  return (
    <Screen title={title}>
      {statements.map(({ text, ...heading }) => (
        <Card key={heading.title}>
          <CardHeading {...heading} />
          <Text color="textMuted">{text}</Text>
        </Card>
      ))}
      <ListCard>{children}</ListCard>
    </Screen>
  );
}

export function PrivacyScreen(): ReactNode {
  return (
    <StatementScreen title="Privacy" statements={PRIVACY_STATEMENTS}>
      <ListRow title="See what Nora remembers" onPress={() => router.push('/memory')} />
      <ListRow title="Export your data" onPress={() => router.push('/settings/export')} />
    </StatementScreen>
  );
}

export function WellnessScreen(): ReactNode {
  return (
    <StatementScreen title="Wellness statement" statements={WELLNESS_STATEMENTS}>
      <ListRow title="Review your titration path" onPress={() => router.push('/dose/steps')} />
    </StatementScreen>
  );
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
