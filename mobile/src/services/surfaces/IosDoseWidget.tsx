import type { ExternalDose, SurfaceEntry, SurfaceSnapshot } from '@evenweek/domain';
import { Button, HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  buttonStyle,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  privacySensitive,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WIDGET_PALETTE } from './widgetStyle';

/** WidgetKit renders its placeholder without props. */
export interface IosWidgetProps {
  snapshot?: SurfaceSnapshot;
  palette?: typeof WIDGET_PALETTE;
  /** The taps that the app has not read yet. The button's result is merged into these props. */
  taps?: ExternalDose[];
}

/**
 * The build turns this function into a string that the widget extension evaluates. It can use only its
 * arguments and the @expo/ui imports above: no other import, and no syntax that needs a Babel helper.
 */
export function IosDoseWidget(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const { snapshot, palette, taps = [] } = props;
  if (!snapshot || !palette)
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Evenweek</Text>;

  const findEntry = (atMs: number): SurfaceEntry =>
    snapshot.entries.filter((item) => item.startsAtMs <= atMs).pop() ?? snapshot.entries[0];
  const colors = environment.colorScheme === 'dark' ? palette.dark : palette.light;
  const entry = findEntry(Date.now());
  const offer = snapshot.offer;
  const lastTap = taps.filter((tap) => tap.accountId === offer?.accountId).pop();
  const tapEntry = lastTap && findEntry(lastTap.takenAtMs);
  const status = tapEntry ? tapEntry.receipt : entry;
  const canLog = offer !== undefined && entry.buttonLabel !== '' && tapEntry !== entry;
  const isWide = environment.widgetFamily !== 'systemSmall';
  const hasProtein = entry.protein !== '';
  // The small widget is about 126 points high inside its margins: four single lines and the button.
  const textLineLimit = !isWide && canLog ? 1 : 2;
  const captionStyle = [
    font({ size: 12, weight: 'medium', design: 'rounded' }),
    foregroundStyle(colors.textMuted),
    minimumScaleFactor(0.8),
    privacySensitive(),
  ];

  function queueTap(): IosWidgetProps {
    if (!offer) return {};
    const takenAtMs = Date.now();
    const id = `widget-${takenAtMs}-${Math.random().toString(36).slice(2)}`;
    const { accountId, medicationId, doseMg } = offer;
    return {
      taps: taps.concat({ id, takenAtMs, source: 'widget', accountId, medicationId, doseMg }),
    };
  }

  // A tinted home screen draws every colour as white, so the filled button would hide its label.
  const buttonFill = environment.widgetRenderingMode === 'accented' ? '#FFFFFF33' : colors.text;
  const button = (
    <Button target="logDose" onPress={queueTap} modifiers={[buttonStyle('plain')]}>
      <HStack
        spacing={6}
        modifiers={[
          frame({ maxWidth: 160, minHeight: 44 }),
          background(buttonFill),
          clipShape('capsule'),
        ]}
      >
        <Image systemName="plus" size={14} color={colors.buttonText} />
        <Text
          modifiers={[
            font({ size: 15, weight: 'bold', design: 'rounded' }),
            foregroundStyle(colors.buttonText),
          ]}
        >
          {entry.buttonLabel}
        </Text>
      </HStack>
    </Button>
  );
  const checkMark = <Image systemName="checkmark.circle.fill" size={30} color={colors.text} />;
  const restingMark = entry.isLogged || tapEntry ? checkMark : <Spacer minLength={0} />;
  const action = canLog ? button : restingMark;
  const proteinText = <Text modifiers={captionStyle.concat(lineLimit(1))}>{entry.protein}</Text>;
  const proteinBar = (
    <VStack alignment="leading" spacing={4}>
      {proteinText}
      <ProgressView value={entry.proteinFraction} modifiers={[tint(colors.protein)]} />
    </VStack>
  );
  const gradient = {
    type: 'linearGradient' as const,
    colors: [colors.gradientStart, colors.gradientEnd],
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 0, y: 1 },
  };

  return (
    <VStack alignment="leading" spacing={2} modifiers={[containerBackground(gradient, 'widget')]}>
      <Text
        modifiers={[
          font({ size: isWide ? 24 : 18, weight: 'heavy', design: 'rounded' }),
          foregroundStyle(colors.text),
          lineLimit(textLineLimit),
          minimumScaleFactor(0.6),
        ]}
      >
        {status.headline}
      </Text>
      <Text modifiers={captionStyle.concat(lineLimit(textLineLimit))}>{status.detail}</Text>
      {entry.site !== '' && !tapEntry ? (
        <Text modifiers={captionStyle.concat(lineLimit(1))}>{`Next site: ${entry.site}`}</Text>
      ) : null}
      {hasProtein && !isWide ? proteinText : null}
      <Spacer minLength={0} />
      <HStack alignment="bottom" spacing={isWide ? 16 : 0}>
        {hasProtein && isWide ? proteinBar : null}
        {action}
        {hasProtein && isWide ? null : <Spacer minLength={0} />}
      </HStack>
    </VStack>
  );
}
