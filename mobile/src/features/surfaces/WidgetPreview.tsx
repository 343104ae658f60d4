import type { SurfaceEntry } from '@evenweek/domain';
import { LinearGradient } from 'expo-linear-gradient';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import {
  Column,
  createThemedStyles,
  Icon,
  RADIUS,
  Row,
  SIZE,
  SPACING,
  Text,
  useTheme,
} from '@/design';
import { WIDGET_PALETTE } from '@/services/surfaces/widgetStyle';

export const WIDGET_PREVIEW_HEIGHT = 164;

/** The preview is a picture with a fixed layout, so its text does not scale. */
function PreviewText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text maxFontSizeMultiplier={1} {...props} />;
}

/** A picture of the wide widget with the member's own figures. */
export function WidgetPreview({ entry }: { entry: SurfaceEntry }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <LinearGradient
      accessible
      role="img"
      aria-label={`Widget preview: ${entry.headline}. ${entry.detail}`}
      colors={[colors.heroStart, colors.heroEnd]}
      style={styles.widget}
    >
      <Column gap="xxs">
        <PreviewText variant="heading" color="onHero">
          {entry.headline}
        </PreviewText>
        <PreviewText variant="caption" color="onHeroMuted">
          {entry.detail}
        </PreviewText>
        {entry.site ? (
          <PreviewText variant="caption" color="onHeroMuted">
            Next site: {entry.site}
          </PreviewText>
        ) : null}
      </Column>
      <Row gap="lg">
        {entry.protein ? (
          <Column gap="xs" isFlexible>
            <PreviewText variant="caption" color="onHeroMuted">
              {entry.protein}
            </PreviewText>
            <View style={styles.track}>
              <View style={[styles.fill, { width: `${100 * entry.proteinFraction}%` }]} />
            </View>
          </Column>
        ) : null}
        {entry.buttonLabel ? (
          <View style={styles.button}>
            <PreviewText variant="bodyStrong" color="onHeroInverse">
              {entry.buttonLabel}
            </PreviewText>
          </View>
        ) : null}
        {entry.isLogged && <Icon icon={CircleCheck} color="onHero" size={32} />}
      </Row>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  widget: {
    minHeight: WIDGET_PREVIEW_HEIGHT,
    justifyContent: 'space-between',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
  },
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.heroOverlay },
  fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: WIDGET_PALETTE[scheme].protein },
  button: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onHero,
  },
}));
