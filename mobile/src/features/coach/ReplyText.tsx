import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, createThemedStyles, Row, Text } from '@/design';

const LIST_MARKER = '• ';
const NO_BREAK_SPACE = '\u00a0';
/** An amount of food, drink or weight. The group makes `split` keep it, at odd indexes. */
const AMOUNT = /(\d[\d,.]* (?:g|kg|lb|st \d[\d.]* lb|ml|L|fl oz|kcal)\b)/;

function Line({ text }: { text: string }): ReactNode {
  return (
    <Text selectable>
      {text.split(AMOUNT).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant="bodyStrong">
            {part.replaceAll(' ', NO_BREAK_SPACE)}
          </Text>
        ),
      )}
    </Text>
  );
}

/** Shows Nora's plain text as paragraphs and list items, with its amounts in bold. */
export function ReplyText({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return text.split(/\n+/).map((line, index) =>
    line.startsWith(LIST_MARKER) ? (
      <Row key={index} style={styles.listItem}>
        <View style={styles.marker} />
        <Column isFlexible>
          <Line text={line.slice(LIST_MARKER.length)} />
        </Column>
      </Row>
    ) : (
      <Line key={index} text={line} />
    ),
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  listItem: { alignItems: 'flex-start' },
  marker: { width: 6, height: 6, marginTop: 9, borderRadius: 3, backgroundColor: colors.primary },
}));
