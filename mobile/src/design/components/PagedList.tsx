import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme';
import { RADIUS, SPACING } from '../tokens';
import { Divider } from './Layout';

interface PagedListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item, index: number) => ReactNode;
  header: ReactElement;
  /** Shown when there are no `items`. */
  placeholder: ReactElement;
  onEndReached: () => void;
}

/** A virtualised list whose rows look like one card. It fills a `Screen` that does not scroll. */
export function PagedList<Item extends { id: string }>({
  items,
  renderRow,
  header,
  placeholder,
  onEndReached,
}: PagedListProps<Item>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item, index)}
        </View>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={placeholder}
      onEndReached={onEndReached}
      // A row added at the top must not scroll the header away.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg,
        paddingBottom: SPACING.xxl + insets.bottom,
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  row: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
  firstRow: {
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  lastRow: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
}));
