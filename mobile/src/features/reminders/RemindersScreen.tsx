import {
  createDoseReminderText,
  createSave,
  getDoseNoun,
  isSemaglutideTablet,
  type DoseSummary,
  type ReminderSettings,
} from '@evenweek/domain';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Droplet from 'lucide-react-native/icons/droplet';
import Eye from 'lucide-react-native/icons/eye';
import Scale from 'lucide-react-native/icons/scale';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';

import { writeLocalValue } from '@/db/localValues';
import { useStore } from '@/db/store';
import {
  Button,
  Card,
  ChoiceChips,
  Column,
  createThemedStyles,
  Divider,
  ListRow,
  Notice,
  RADIUS,
  Row,
  Screen,
  showUnexpectedError,
  Skeleton,
  SPACING,
  SwitchRow,
  Text,
  TimeField,
  WaveMark,
} from '@/design';
import { useDoseState } from '@/features/dose/queries';
import { WEEKDAY_OPTIONS } from '@/features/medication/ScheduleFields';
import { useProfile } from '@/features/profile/queries';
import { useServices } from '@/services/services';

import { hasActiveReminders, updateReminderSettings, useReminderSettings } from './queries';
import { IS_REMINDER_OFFER_ANSWERED } from './ReminderOffer';
import { useNotificationPermission } from './useNotificationPermission';
import { WaterTimesField } from './WaterTimesField';

const SHORT_WEEKDAY_OPTIONS = WEEKDAY_OPTIONS.map(({ value, label }) => ({
  value,
  label: label.slice(0, 3),
}));

interface SectionProps {
  settings: ReminderSettings;
  summary: DoseSummary | undefined;
  onChange: (patch: Partial<ReminderSettings>) => Promise<void>;
}

function Details({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.details}>
      {children}
    </Column>
  );
}

function PermissionNotice({ settings }: Pick<SectionProps, 'settings'>): ReactNode {
  const { openAppSettings } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === 'denied') {
    return (
      <Notice
        tone="full"
        icon={BellOff}
        title="Notifications are off for Evenweek"
        message="Reminders can’t reach you until you allow notifications in your phone’s settings. Today still shows when your dose is due."
      >
        <Button label="Open phone settings" isCompact onPress={openAppSettings} />
      </Notice>
    );
  }
  if (permission !== 'undetermined' || !hasActiveReminders(settings)) return null;
  return (
    <Notice
      tone="full"
      icon={BellOff}
      title="This phone can’t remind you yet"
      message="Allow notifications, and the reminders below will start."
    >
      <Button label="Allow notifications" isCompact onPress={requestPermission} />
    </Notice>
  );
}

function DoseSection({ settings, summary, onChange }: SectionProps): ReactNode {
  const store = useStore();
  if (!summary) return null;
  const { medication, nextDose } = summary;
  return (
    <Card isList>
      <SwitchRow
        icon={Bell}
        title="Dose"
        subtitle={
          nextDose
            ? 'Log or snooze it from the reminder'
            : 'None while your medicine is paused or stopped'
        }
        isOn={settings.isDoseReminderOn}
        onChange={(isDoseReminderOn) => onChange({ isDoseReminderOn })}
      />
      {settings.isDoseReminderOn && (
        <Details>
          <TimeField
            label={`Time of your ${getDoseNoun(medication.route)}`}
            value={medication.doseTime}
            onChange={(doseTime) =>
              void store
                .writeRecords([createSave('medication', { ...medication, doseTime })])
                .catch(showUnexpectedError)
            }
          />
        </Details>
      )}
      <Divider />
      <SwitchRow
        icon={TrendingUp}
        title="Titration step"
        subtitle="The day before a step you entered"
        isOn={settings.isTitrationReminderOn}
        onChange={(isTitrationReminderOn) => onChange({ isTitrationReminderOn })}
      />
    </Card>
  );
}

function WaterRows({ settings, summary, onChange }: SectionProps): ReactNode {
  const { hasFluidLimit } = useProfile();
  if (hasFluidLimit)
    return (
      <ListRow
        icon={Droplet}
        tone="water"
        title="Water"
        subtitle="Off, because you have a fluid limit"
      />
    );
  const isOnTablets = summary && isSemaglutideTablet(summary.medication);
  return (
    <>
      <SwitchRow
        icon={Droplet}
        tone="water"
        title="Water"
        subtitle={isOnTablets ? 'Waits 30 minutes after your tablet' : 'At the times you choose'}
        isOn={settings.isWaterReminderOn}
        onChange={(isWaterReminderOn) => onChange({ isWaterReminderOn })}
      />
      {settings.isWaterReminderOn && (
        <Details>
          <WaterTimesField
            times={settings.waterTimes}
            onChange={(waterTimes) => onChange({ waterTimes })}
          />
        </Details>
      )}
    </>
  );
}

function WeighInRows({ settings, onChange }: SectionProps): ReactNode {
  return (
    <>
      <SwitchRow
        icon={Scale}
        tone="fibre"
        title="Weigh-in"
        subtitle="Once a week"
        isOn={settings.isWeighInReminderOn}
        onChange={(isWeighInReminderOn) => onChange({ isWeighInReminderOn })}
      />
      {settings.isWeighInReminderOn && (
        <Details>
          <ChoiceChips
            label="Weigh-in day"
            options={SHORT_WEEKDAY_OPTIONS}
            value={settings.weighInWeekday}
            onChange={(weighInWeekday) => onChange({ weighInWeekday })}
          />
          <TimeField
            label="Weigh-in time"
            value={settings.weighInTime}
            onChange={(weighInTime) => void onChange({ weighInTime }).catch(showUnexpectedError)}
          />
        </Details>
      )}
    </>
  );
}

function LockScreenSection({ settings, summary, onChange }: SectionProps): ReactNode {
  const styles = useStyles();
  if (!summary) return null;
  const { title, body } = createDoseReminderText(
    summary.medication,
    summary.currentDoseMg,
    settings.isMedicineNameShown,
  );
  return (
    <Card isList>
      <SwitchRow
        icon={Eye}
        tone="gentle"
        title="Name my medicine"
        subtitle="Your lock screen will show this"
        isOn={settings.isMedicineNameShown}
        onChange={(isMedicineNameShown) => onChange({ isMedicineNameShown })}
      />
      <Row gap="md" style={styles.preview}>
        <WaveMark size={36} />
        <Column isFlexible>
          <Text variant="captionStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {body}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function RemindersScreen(): ReactNode {
  const store = useStore();
  const settings = useReminderSettings();
  const doseState = useDoseState();
  const { permission, requestPermission } = useNotificationPermission();

  async function changeSettings(patch: Partial<ReminderSettings>): Promise<void> {
    await updateReminderSettings(store, patch);
    await writeLocalValue(store, IS_REMINDER_OFFER_ANSWERED, true);
    const isTurningOn =
      patch.isDoseReminderOn ??
      patch.isTitrationReminderOn ??
      patch.isWaterReminderOn ??
      patch.isWeighInReminderOn;
    if (isTurningOn && permission === 'undetermined') await requestPermission();
  }

  if (!settings || doseState === undefined) {
    return (
      <Screen title="Reminders">
        <Skeleton height={320} />
      </Screen>
    );
  }
  const sectionProps = { settings, summary: doseState?.summary, onChange: changeSettings };
  return (
    <Screen title="Reminders">
      <PermissionNotice settings={settings} />
      <DoseSection {...sectionProps} />
      <Card isList>
        <WaterRows {...sectionProps} />
        <Divider />
        <WeighInRows {...sectionProps} />
      </Card>
      <LockScreenSection {...sectionProps} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  details: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  preview: {
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.background,
  },
}));
