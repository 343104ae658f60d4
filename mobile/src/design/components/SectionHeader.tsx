import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../tokens';
import { Row } from './Layout';
import { Text } from './Text';

export function SectionHeader({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactNode {
  return (
    <Row isSpaced isWrapping style={styles.header}>
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xs },
});
