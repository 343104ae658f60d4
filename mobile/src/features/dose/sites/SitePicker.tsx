import { SITE_LABELS, type DoseLog, type InjectionSite } from '@evenweek/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, Text } from '@/design';

import { BodyDiagram } from './BodyDiagram';
import { listRecentSites } from './recentSites';

const DIAGRAM_WIDTH = 232;

interface SitePickerProps {
  site: InjectionSite | null;
  /** Newest first. */
  previousDoses: readonly DoseLog[];
  onChange: (site: InjectionSite) => void;
}

export function SitePicker({ site, previousDoses, onChange }: SitePickerProps): ReactNode {
  const recentSites = listRecentSites(previousDoses).map((recent) => recent.site);
  return (
    <Card>
      <Row isSpaced isWrapping>
        <Text variant="captionStrong">Injection site</Text>
        <Text variant="bodyStrong" color="primary">
          {site ? SITE_LABELS[site] : 'Not recorded'}
        </Text>
      </Row>
      <Column style={styles.diagram}>
        <BodyDiagram
          width={DIAGRAM_WIDTH}
          highlightedSite={site}
          recentSites={recentSites}
          onSelect={onChange}
        />
      </Column>
      <Text variant="caption" color="textMuted" isCentered>
        Tap a site, as you’d see it in a mirror.
        {recentSites.length > 0 && '\nNumber 1 is the one you used last.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ diagram: { alignItems: 'center' } });
