import type { ReactNode } from 'react';

import { Column, Row, useIsNarrow } from '@/design';

const MIN_ROW_WIDTH = 260;

interface ButtonPairProps {
  primary: ReactNode;
  secondary: ReactNode;
}

/** Two buttons in a row, or stacked where large text leaves no room for one. */
export function ButtonPair({ primary, secondary }: ButtonPairProps): ReactNode {
  const isStacked = useIsNarrow(MIN_ROW_WIDTH);
  const Container = isStacked ? Column : Row;
  return (
    <Container gap="sm">
      <Column isFlexible={!isStacked}>{primary}</Column>
      {secondary}
    </Container>
  );
}
