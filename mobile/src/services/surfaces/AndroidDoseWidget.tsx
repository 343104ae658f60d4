'use no memo';

// The library calls these components as plain functions, so React Compiler must leave them alone.

import {
  findSurfaceEntry,
  type DoseOffer,
  type SurfaceEntry,
  type SurfaceSnapshot,
} from '@evenweek/domain';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  TextWidget,
  type ColorProp,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { FONTS, RADIUS, SIZE, SPACING } from '@/design/tokens';

import { WIDGET_PALETTE, type WidgetColors } from './widgetStyle';

export const LOG_DOSE_ACTION = 'LOG_DOSE';
const MIN_WIDE_WIDTH_DP = 240;
const PROTEIN_TRACK_COLOR = 'rgba(255, 255, 255, 0.2)';
const PERCENT = 100;

type AndroidColors = Record<keyof WidgetColors, ColorProp>;

interface PartProps {
  entry: SurfaceEntry;
  colors: AndroidColors;
}

function Caption({
  text,
  colors,
  maxLines = 1,
}: {
  text: string;
  colors: AndroidColors;
  maxLines?: number;
}): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      style={{ fontFamily: FONTS.medium, fontSize: 12, color: colors.textMuted }}
    />
  );
}

function ProteinBar({ entry, colors }: PartProps): ReactElement {
  const filledPercent = Math.round(entry.proteinFraction * PERCENT);
  return (
    <FlexWidget style={{ flex: 1, width: 0, flexGap: SPACING.xs, marginRight: SPACING.lg }}>
      <Caption text={entry.protein} colors={colors} />
      <FlexWidget
        style={{
          flexDirection: 'row',
          width: 'match_parent',
          height: 6,
          borderRadius: 3,
          backgroundColor: PROTEIN_TRACK_COLOR,
        }}
      >
        <FlexWidget
          style={{
            flex: filledPercent,
            width: 0,
            height: 6,
            borderRadius: 3,
            backgroundColor: colors.protein,
          }}
        />
        <FlexWidget style={{ flex: PERCENT - filledPercent, width: 0, height: 6 }} />
      </FlexWidget>
    </FlexWidget>
  );
}

function LogButton({ entry, colors, offer }: PartProps & { offer: DoseOffer }): ReactElement {
  return (
    <FlexWidget
      clickAction={LOG_DOSE_ACTION}
      clickActionData={offer}
      accessibilityLabel={entry.buttonLabel}
      style={{
        height: SIZE.touchTarget,
        justifyContent: 'center',
        paddingHorizontal: SPACING.lg,
        borderRadius: SIZE.touchTarget / 2,
        backgroundColor: colors.text,
      }}
    >
      <TextWidget
        text={entry.buttonLabel}
        style={{ fontFamily: FONTS.extraBold, fontSize: 15, color: colors.buttonText }}
      />
    </FlexWidget>
  );
}

function DoseWidget({
  entry,
  colors,
  offer,
  isWide,
}: PartProps & { offer?: DoseOffer; isWide: boolean }): ReactElement {
  const detailLineCount = !isWide && entry.buttonLabel ? 1 : 2;
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={`${entry.headline}. ${entry.detail}`}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: isWide ? SPACING.lg : SPACING.md,
        borderRadius: RADIUS.lg,
        backgroundGradient: {
          from: colors.gradientStart,
          to: colors.gradientEnd,
          orientation: 'TOP_BOTTOM',
        },
      }}
    >
      {/* The text takes the height that the button leaves, so large text never hides the button. */}
      <FlexWidget style={{ flex: 1, height: 0, flexGap: SPACING.xxs }}>
        <TextWidget
          text={entry.headline}
          maxLines={2}
          style={{ fontFamily: FONTS.extraBold, fontSize: isWide ? 22 : 15, color: colors.text }}
        />
        <Caption text={entry.detail} colors={colors} maxLines={detailLineCount} />
        {entry.site ? <Caption text={`Next site: ${entry.site}`} colors={colors} /> : null}
        {!isWide && entry.protein ? <Caption text={entry.protein} colors={colors} /> : null}
      </FlexWidget>
      <FlexWidget style={{ flexDirection: 'row', width: 'match_parent', alignItems: 'center' }}>
        {isWide && entry.protein ? <ProteinBar entry={entry} colors={colors} /> : null}
        {offer && entry.buttonLabel ? (
          <LogButton entry={entry} colors={colors} offer={offer} />
        ) : null}
        {entry.isLogged ? (
          <TextWidget text="✓" style={{ fontSize: 26, color: colors.text }} />
        ) : null}
      </FlexWidget>
    </FlexWidget>
  );
}

export function renderAndroidWidget(
  snapshot: SurfaceSnapshot,
  widthDp: number,
  nowMs: number,
): WidgetRepresentation {
  const props = {
    entry: findSurfaceEntry(snapshot, nowMs),
    offer: snapshot.offer,
    isWide: widthDp >= MIN_WIDE_WIDTH_DP,
  };
  // The design tokens are hexadecimal colours, typed as plain strings.
  return {
    light: <DoseWidget {...props} colors={WIDGET_PALETTE.light as AndroidColors} />,
    dark: <DoseWidget {...props} colors={WIDGET_PALETTE.dark as AndroidColors} />,
  };
}
