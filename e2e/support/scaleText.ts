import type { Page } from '@playwright/test';

interface Fiber {
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

/**
 * Emulates the phone's text size setting, which a browser lacks: each text on screen grows by
 * `scale`, up to its own maxFontSizeMultiplier. A scale of 1 restores it.
 */
export async function scaleText(page: Page, scale: number): Promise<void> {
  await page.evaluate((textScale) => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span')];
    for (const element of elements)
      for (const animation of element.getAnimations())
        if (animation.id === 'textScale') animation.cancel();
    if (textScale === 1) return;

    const scaledStyles = elements.map((element) => {
      let fiber: Fiber | null = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1];
      while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined)
        fiber = fiber.return;
      const factor = Math.min(textScale, fiber?.memoizedProps?.maxFontSizeMultiplier ?? textScale);
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        fontSize: `${parseFloat(fontSize) * factor}px`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * factor}px`,
      };
    });
    // An animation overrides the style without changing what React has set.
    for (const [index, element] of elements.entries())
      element.animate({ ...scaledStyles[index] }, { id: 'textScale', fill: 'forwards' });
  }, scale);
}
