import { formatCount } from '@evenweek/domain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { IconButton, ListCard, ListRow, Screen, SectionHeader } from '@/design';

import {
  EarlierDosesNotice,
  RepeatedDoseNotice,
  ScheduleStatusNotice,
  ShotDayNotice,
} from './DoseNotices';
import { DoseStateScreen } from './DoseStateScreen';
import { DoseRow } from './history/DoseRow';
import { LevelCard } from './level/LevelCard';
import { LevelInsightsCard } from './level/LevelInsightsCard';
import type { DoseState } from './queries';
import { MedicationCard } from './schedule/MedicationCard';
import { NextDoseCard } from './sites/NextDoseCard';
import { StepsCard } from './steps/StepsCard';

const TITLE = 'Your dose';
const RECENT_DOSE_COUNT = 3;

function DoseContent(state: DoseState): ReactNode {
  const { doses, medications } = state.history;
  const { medication } = state.summary;
  return (
    <Screen
      title={TITLE}
      headerRight={
        <IconButton
          icon={Plus}
          variant="primary"
          accessibilityLabel="Add a dose"
          onPress={() => router.push('/dose/log')}
        />
      }
    >
      <ScheduleStatusNotice {...state} />
      <RepeatedDoseNotice {...state} />
      <ShotDayNotice {...state} />
      <EarlierDosesNotice {...state} />
      <LevelCard {...state} />
      <NextDoseCard {...state} />
      <LevelInsightsCard {...state} />
      <StepsCard {...state} />
      <SectionHeader title="History" />
      <ListCard>
        {doses.slice(0, RECENT_DOSE_COUNT).map((dose) => (
          <DoseRow key={dose.id} dose={dose} medications={medications} />
        ))}
        <ListRow
          title="All doses"
          value={doses.length > 0 ? formatCount(doses.length, 'dose') : 'None yet'}
          onPress={() => router.push('/dose/history')}
        />
      </ListCard>
      <SectionHeader title={medication.name} />
      <MedicationCard {...state} />
    </Screen>
  );
}

export function DoseScreen(): ReactNode {
  return <DoseStateScreen title={TITLE} content={DoseContent} />;
}
