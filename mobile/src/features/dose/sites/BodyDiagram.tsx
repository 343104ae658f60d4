import { INJECTION_SITES, SITE_LABELS, type InjectionSite } from '@evenweek/domain';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text as SvgText,
} from 'react-native-svg';

import { FONTS, playHaptic, SIZE, Text, Touchable, useTheme } from '@/design';

import {
  BODY_HEIGHT,
  BODY_PATH,
  BODY_WIDTH,
  HEAD_PATH,
  LEFT_CONTOUR_PATH,
  MIRROR_TRANSFORM,
  NAVEL,
  SITE_SHAPES,
} from './bodyShapes';

const FADE_HEIGHT = 32;

interface BodyDiagramProps {
  width: number;
  highlightedSite: InjectionSite | null;
  /** Newest first. They are numbered from 1. */
  recentSites: readonly InjectionSite[];
  /** Makes the sites selectable. At a `width` of 232 or more their touch targets do not overlap. */
  onSelect?: (site: InjectionSite) => void;
}

function SiteZone({
  site,
  isHighlighted,
  recentIndex,
}: {
  site: InjectionSite;
  isHighlighted: boolean;
  recentIndex: number;
}): ReactNode {
  const { colors } = useTheme();
  const { path, x, y, isMirrored } = SITE_SHAPES[site];
  const isRecent = recentIndex >= 0;
  const restingFill = isRecent ? colors.fieldBorder : colors.surface;
  return (
    <G>
      <G transform={isMirrored ? MIRROR_TRANSFORM : undefined}>
        {isHighlighted && (
          <Path
            d={path}
            fill="none"
            stroke={colors.primary}
            strokeOpacity={0.25}
            strokeWidth={10}
            strokeLinejoin="round"
          />
        )}
        <Path
          d={path}
          fill={isHighlighted ? colors.primary : restingFill}
          stroke={isRecent && !isHighlighted ? colors.textMuted : colors.primary}
          strokeOpacity={0.7}
          strokeWidth={1.2}
        />
      </G>
      {isHighlighted && (
        <Path
          d={`M${x - 4.5} ${y}l3.2 3.6 6-7.2`}
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      {isRecent && !isHighlighted && (
        <SvgText
          x={x}
          y={y + 5}
          fontFamily={FONTS.extraBold}
          fontSize={15}
          fill={colors.text}
          textAnchor="middle"
        >
          {recentIndex + 1}
        </SvgText>
      )}
    </G>
  );
}

/** A figure as seen in a mirror, with the six injection sites. Draw it on a card: its legs fade into the surface. */
export function BodyDiagram({
  width,
  highlightedSite,
  recentSites,
  onSelect,
}: BodyDiagramProps): ReactNode {
  const { colors } = useTheme();
  const fadeId = useId();
  const scale = width / BODY_WIDTH;
  const height = BODY_HEIGHT * scale;
  const outline = {
    stroke: colors.primary,
    strokeOpacity: 0.35,
    strokeWidth: 1.2,
    strokeLinejoin: 'round',
  } as const;

  function selectSite(site: InjectionSite): void {
    playHaptic('selected');
    onSelect?.(site);
  }

  return (
    <View
      role={onSelect && 'radiogroup'}
      aria-label={onSelect && 'Injection site'}
      aria-hidden={!onSelect}
      style={{ width, height }}
    >
      <Svg width={width} height={height} viewBox={`0 0 ${BODY_WIDTH} ${BODY_HEIGHT}`} aria-hidden>
        <Defs>
          <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.surface} stopOpacity={0} />
            <Stop offset="0.9" stopColor={colors.surface} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Path d={BODY_PATH} fill={colors.primarySoft} {...outline} />
        <Path d={HEAD_PATH} fill={colors.primarySoft} {...outline} />
        <G fill="none" {...outline} strokeOpacity={0.22} strokeLinecap="round">
          <Path d={LEFT_CONTOUR_PATH} />
          <Path d={LEFT_CONTOUR_PATH} transform={MIRROR_TRANSFORM} />
        </G>
        <Circle cx={NAVEL.x} cy={NAVEL.y} r={1.5} fill={colors.primary} opacity={0.5} />
        <Rect
          y={BODY_HEIGHT - FADE_HEIGHT}
          width={BODY_WIDTH}
          height={FADE_HEIGHT + 2}
          fill={`url(#${fadeId})`}
        />
        {INJECTION_SITES.map((site) => (
          <SiteZone
            key={site}
            site={site}
            isHighlighted={site === highlightedSite}
            recentIndex={recentSites.indexOf(site)}
          />
        ))}
      </Svg>
      <Text
        variant="label"
        color="textMuted"
        maxFontSizeMultiplier={1.2}
        style={[styles.side, styles.left]}
      >
        Left
      </Text>
      <Text
        variant="label"
        color="textMuted"
        maxFontSizeMultiplier={1.2}
        style={[styles.side, styles.right]}
      >
        Right
      </Text>
      {onSelect &&
        INJECTION_SITES.map((site) => (
          <Touchable
            key={site}
            role="radio"
            aria-checked={site === highlightedSite}
            accessibilityLabel={SITE_LABELS[site]}
            onPress={() => selectSite(site)}
            style={[
              styles.target,
              { left: SITE_SHAPES[site].x * scale, top: SITE_SHAPES[site].y * scale },
            ]}
          >
            {null}
          </Touchable>
        ))}
    </View>
  );
}

const TARGET_HEIGHT = 60;

const styles = StyleSheet.create({
  side: { position: 'absolute', top: '8%' },
  left: { left: '6%' },
  right: { right: '3%' },
  target: {
    position: 'absolute',
    width: SIZE.touchTarget,
    height: TARGET_HEIGHT,
    marginLeft: -SIZE.touchTarget / 2,
    marginTop: -TARGET_HEIGHT / 2,
  },
});
