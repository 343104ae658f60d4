import { formatDose, formatLocalDate, type DoseLog } from '@evenweek/domain';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Syringe from 'lucide-react-native/icons/syringe';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useStore } from '@/db/store';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  SPACING,
} from '@/design';

import { deleteDose } from '../doseActions';
import { DoseStateScreen } from '../DoseStateScreen';
import type { DoseState } from '../queries';
import { DoseRow } from './DoseRow';
import { ListCell } from './ListCell';

const TITLE = 'Dose history';

function isSameMonth(dose: DoseLog, other: DoseLog | undefined): boolean {
  return dose.localDate.slice(0, 7) === other?.localDate.slice(0, 7);
}

function EarlierDosesLink(): ReactNode {
  return (
    <Column style={styles.link}>
      <ListCard>
        <ListRow
          icon={CalendarPlus}
          title="Add earlier doses"
          subtitle="Fill them in from your schedule"
          onPress={() => router.push('/dose/earlier')}
        />
      </ListCard>
    </Column>
  );
}

function HistoryContent({ history: { doses, medications } }: DoseState): ReactNode {
  const store = useStore();
  const rows = doses.map((dose, index) => ({
    dose,
    isFirst: !isSameMonth(dose, doses[index - 1]),
    isLast: !isSameMonth(dose, doses[index + 1]),
  }));
  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      footer={<Button label="Log dose" onPress={() => router.push('/dose/log')} />}
    >
      <FlashList
        data={rows}
        keyExtractor={({ dose }) => dose.id}
        getItemType={({ isFirst }) => (isFirst ? 'monthStart' : 'dose')}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon={Syringe}
            title="No doses yet"
            message="Each dose you log appears here. You can date one in the past, too."
          />
        }
        ListFooterComponent={EarlierDosesLink}
        renderItem={({ item: { dose, isFirst, isLast } }) => (
          <>
            {isFirst && (
              <Column style={styles.month}>
                <SectionHeader title={formatLocalDate(dose.localDate, 'MMMM yyyy')} />
              </Column>
            )}
            <ListCell isFirst={isFirst} isLast={isLast}>
              <DoseRow
                dose={dose}
                medications={medications}
                trailing={
                  <IconButton
                    icon={Trash}
                    accessibilityLabel={`Delete ${formatDose(dose.doseMg)} on ${formatLocalDate(dose.localDate, 'd MMMM')}`}
                    onPress={() => deleteDose(store, dose)}
                    style={styles.deleteButton}
                  />
                }
              />
            </ListCell>
          </>
        )}
      />
    </Screen>
  );
}

export function HistoryScreen(): ReactNode {
  return <DoseStateScreen title={TITLE} content={HistoryContent} />;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  month: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  link: { paddingTop: SPACING.lg },
  deleteButton: { marginRight: -SPACING.sm },
});
