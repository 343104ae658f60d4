import { formatNumber, MAX_NAME_LENGTH, type FoodItem } from '@evenweek/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Fragment, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { isConnectionError, useApi } from '@/api/client';
import { Button, Column, Divider, EmptyState, LoadingState, TextBox } from '@/design';
import { useDebouncedText } from '@/features/forms/useDebouncedText';

import { MealRow } from '../MealRow';

const TYPING_PAUSE_MS = 250;
/** A sheet dismisses the keyboard as it opens, so the input waits until it is open. */
const FOCUS_DELAY_MS = 400;
const MIN_QUERY_LENGTH = 2;

interface FoodSearchProps {
  initialQuery?: string;
  onPick: (item: FoodItem) => void;
  onEnterManually: (name: string) => void;
}

function SearchResults({
  query,
  onPick,
}: {
  query: string;
  onPick: FoodSearchProps['onPick'];
}): ReactNode {
  const api = useApi();
  const hasQuery = query.length >= MIN_QUERY_LENGTH;
  const { data, error, refetch } = useQuery({
    queryKey: ['foodSearch', query],
    queryFn: () => api.post('/foods/search', { query }),
    enabled: hasQuery,
    retry: false,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });

  if (!hasQuery)
    return (
      <EmptyState
        icon={Search}
        title="Search 10,000 foods"
        message="Everyday foods, drinks, shakes and takeaway dishes."
      />
    );
  if (error) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="full"
        title={isConnectionError(error) ? 'Needs connection' : 'Search isn’t available just now'}
        message="You can still enter this food’s figures yourself."
      >
        <Button label="Try again" variant="outline" isCompact onPress={refetch} />
      </EmptyState>
    );
  }
  if (!data) return <LoadingState message="Searching…" />;
  if (data.items.length === 0)
    return (
      <EmptyState
        icon={SearchX}
        title="No foods found"
        message="Try a simpler name, or enter the figures from the label."
      />
    );
  return data.items.map((item, index) => (
    <Fragment key={`${index} ${item.name}`}>
      {index > 0 && <Divider />}
      <MealRow
        title={item.name}
        caption={`${formatNumber(item.grams, 1)} g serving`}
        nutrients={item}
        onPress={() => onPick(item)}
      />
    </Fragment>
  ));
}

export function FoodSearch({
  initialQuery = '',
  onPick,
  onEnterManually,
}: FoodSearchProps): ReactNode {
  const [text, setText] = useState(initialQuery.slice(0, MAX_NAME_LENGTH));
  const query = useDebouncedText(text.trim(), TYPING_PAUSE_MS);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <TextBox
        accessibilityLabel="Food name"
        placeholder="Skyr, chicken curry, banana…"
        value={text}
        onChangeText={setText}
        maxLength={MAX_NAME_LENGTH}
        ref={inputRef}
        autoCorrect={false}
        selectTextOnFocus
        enterKeyHint="search"
      />
      <Column style={styles.results}>
        <SearchResults query={query} onPick={onPick} />
      </Column>
      <Button
        label="Enter figures myself"
        icon={PencilLine}
        variant="soft"
        onPress={() => onEnterManually(text.trim())}
      />
    </>
  );
}

const styles = StyleSheet.create({ results: { minHeight: 260 } });
