import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStore } from '@/db/store';
import { useLocalQuery } from '@/db/useLocalQuery';
import {
  Button,
  Card,
  Column,
  createThemedStyles,
  IconTile,
  Notice,
  RADIUS,
  Row,
  Screen,
  showToast,
  SIZE,
  Skeleton,
  Text,
} from '@/design';
import { useAccount } from '@/features/account/sessionManager';
import { useTimeZone, useToday } from '@/services/clock';
import { useServices } from '@/services/services';

import { readSurfaceSnapshot, SNAPSHOT_TOPICS } from './readSurfaceSnapshot';
import { SURFACE_GUIDES, type SurfaceGuide } from './surfaceGuides';
import { WIDGET_PREVIEW_HEIGHT, WidgetPreview } from './WidgetPreview';

function GuideCard({ icon, tone, title, steps }: SurfaceGuide): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column isFlexible>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
        </Column>
      </Row>
      {steps.map((step, index) => (
        <Row key={step} gap="md" style={styles.step}>
          <View style={styles.stepNumber}>
            <Text variant="captionStrong" color="textMuted" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </Text>
          </View>
          <Column isFlexible>
            <Text>{step}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

export function SurfacesScreen(): ReactNode {
  const { platform, requestPinWidget } = useServices().surfaces;
  const store = useStore();
  const accountId = useAccount().id;
  const timeZone = useTimeZone();
  const today = useToday();
  const snapshot = useLocalQuery({
    key: ['surfaceSnapshot', today, timeZone],
    topics: SNAPSHOT_TOPICS,
    read: () => readSurfaceSnapshot({ store, accountId, timeZone }),
  });

  async function addWidget(): Promise<void> {
    if (!(await requestPinWidget?.()))
      showToast({ message: 'Your home screen can’t add it from here. Follow the steps below.' });
  }

  return (
    <Screen title="Log from anywhere">
      {snapshot ? (
        <WidgetPreview entry={snapshot.entries[0]} />
      ) : (
        <Skeleton height={WIDGET_PREVIEW_HEIGHT} />
      )}
      <Text variant="caption" color="textMuted" isCentered>
        This is how your widget looks right now.
      </Text>
      {requestPinWidget && <Button label="Add to home screen" icon={Plus} onPress={addWidget} />}
      {SURFACE_GUIDES[platform].map((guide) => (
        <GuideCard key={guide.title} {...guide} />
      ))}
      <Notice
        title="The time you tap is the time we keep"
        message="If you’ve just logged a dose, or your amount or medicine has changed, Evenweek asks you on Today before it logs anything."
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { alignItems: 'flex-start' },
  stepNumber: {
    minWidth: SIZE.iconLarge,
    minHeight: SIZE.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
}));
