import type { ReactNode } from 'react';

import { Text, type TextVariant } from '@/design';

/** Shows a formatted measurement such as "13 st 2 lb" with its units smaller than its digits. */
export function MeasurementFigure({
  text,
  variant,
}: {
  text: string;
  variant: TextVariant;
}): ReactNode {
  return (
    <Text variant={variant} maxFontSizeMultiplier={1.4}>
      {text.split(/( [a-z]+)/).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant="body" color="textMuted">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
