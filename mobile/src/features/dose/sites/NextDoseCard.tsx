import {
  capitalizeFirstLetter,
  formatCountdown,
  formatRelativeDate,
  SITE_LABELS,
} from '@evenweek/domain';
import { router } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button, Card, Column, createThemedStyles, IconTile, RADIUS, Row, Text } from '@/design';
import { useToday } from '@/services/clock';

import { formatMedicineLine } from '../doseText';
import type { DoseState } from '../queries';
import { BodyDiagram } from './BodyDiagram';
import { listRecentSites } from './recentSites';

const DIAGRAM_SCREEN_SHARE = 0.37;
const MAX_DIAGRAM_WIDTH = 160;
/** At the default text size. Larger text moves the list below the diagram. */
const SITE_TEXT_WIDTH = 115;

export function NextDoseCard({ history, summary }: DoseState): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const diagramWidth = Math.min(MAX_DIAGRAM_WIDTH, width * DIAGRAM_SCREEN_SHARE);
  const { nextSite } = summary;
  const recentSites = listRecentSites(history.doses);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={nextSite ? Syringe : Pill} />
        <Column isFlexible>
          <Text role="heading" variant="cardTitle">
            {formatCountdown(summary, today)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatMedicineLine(summary)}
          </Text>
        </Column>
      </Row>
      {nextSite && (
        <Row gap="lg" isWrapping style={styles.sites}>
          <BodyDiagram
            width={diagramWidth}
            highlightedSite={nextSite}
            recentSites={recentSites.map(({ site }) => site)}
          />
          <Column gap="md" style={[styles.siteText, { flexBasis: SITE_TEXT_WIDTH * fontScale }]}>
            <Column
              accessible
              aria-label={`Next injection site: ${SITE_LABELS[nextSite]}`}
              role="group"
            >
              <Text variant="caption" color="textMuted">
                Next injection site
              </Text>
              <Text variant="cardTitle" color="primary">
                {SITE_LABELS[nextSite]}
              </Text>
            </Column>
            {recentSites.length === 0 && (
              <Text variant="caption" color="textMuted">
                Shown as in a mirror. Each shot moves on to the next of six sites.
              </Text>
            )}
            {recentSites.map(({ site, localDate }, index) => (
              <Row key={site}>
                <View aria-hidden style={styles.rank}>
                  <Text variant="label" maxFontSizeMultiplier={1}>
                    {index + 1}
                  </Text>
                </View>
                <Column isFlexible>
                  <Text variant="captionStrong">{SITE_LABELS[site]}</Text>
                  <Text variant="label" color="textMuted">
                    {capitalizeFirstLetter(formatRelativeDate(localDate, today))}
                  </Text>
                </Column>
              </Row>
            ))}
          </Column>
        </Row>
      )}
      <Button label="Log dose" onPress={() => router.push('/dose/log')} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sites: { justifyContent: 'center' },
  siteText: { flexGrow: 1 },
  rank: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fieldBorder,
  },
}));
