import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/design/tokens';

/** Must match the widget's name in app.config.ts. */
export const WIDGET_NAME = 'DoseWidget';

export interface WidgetColors {
  gradientStart: string;
  gradientEnd: string;
  text: string;
  textMuted: string;
  buttonText: string;
  protein: string;
}

function selectWidgetColors(colors: Colors): WidgetColors {
  return {
    gradientStart: colors.heroStart,
    gradientEnd: colors.heroEnd,
    text: colors.onHero,
    textMuted: colors.onHeroMuted,
    buttonText: colors.onHeroInverse,
    protein: DARK_COLORS.protein,
  };
}

export const WIDGET_PALETTE = {
  light: selectWidgetColors(LIGHT_COLORS),
  dark: selectWidgetColors(DARK_COLORS),
};
