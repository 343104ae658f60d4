import { getDoseNoun } from '@evenweek/domain';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { useLocalValue, writeLocalValue, type LocalValue } from '@/db/localValues';
import { useStore } from '@/db/store';
import { Button, Card, formatLocalTime, Row, showToast } from '@/design';
import { useDoseState } from '@/features/dose/queries';
import { CardHeading } from '@/features/settings/CardHeading';

import { updateReminderSettings, useReminderSettings } from './queries';
import { useNotificationPermission } from './useNotificationPermission';

export const IS_REMINDER_OFFER_ANSWERED: LocalValue<boolean> = {
  key: 'isReminderOfferAnswered',
  defaultValue: false,
};

/** Offers dose reminders once on each device. Renders nothing after an answer. */
export function ReminderOffer(): ReactNode {
  const store = useStore();
  const isAnswered = useLocalValue(IS_REMINDER_OFFER_ANSWERED) ?? true;
  const settings = useReminderSettings();
  const summary = useDoseState()?.summary;
  const { permission, requestPermission } = useNotificationPermission();
  const isNeeded =
    permission === 'undetermined' ||
    (permission === 'granted' && settings?.isDoseReminderOn === false);
  if (isAnswered || !isNeeded || !summary?.nextDose) return null;

  const { route, doseTime } = summary.medication;
  // The setting can have synced from another device.
  const namingText = settings?.isMedicineNameShown ? 'names' : 'doesn’t name';
  const closeOffer = (): Promise<void> => writeLocalValue(store, IS_REMINDER_OFFER_ANSWERED, true);

  async function acceptOffer(): Promise<void> {
    const answer = await requestPermission();
    await updateReminderSettings(store, { isDoseReminderOn: true, isTitrationReminderOn: true });
    await closeOffer();
    showToast({
      message: answer === 'granted' ? 'Reminders are on' : 'Reminders need notifications',
      actions: [{ label: 'Settings', onPress: () => router.push('/settings/reminders') }],
    });
  }

  return (
    <Card>
      <CardHeading
        icon={Bell}
        tone="full"
        title={`A reminder for each ${getDoseNoun(route)}?`}
        subtitle={`It comes at ${formatLocalTime(doseTime)}, and ${namingText} your medicine.`}
      />
      <Row isWrapping>
        <Button label="Remind me" variant="soft" isCompact onPress={acceptOffer} />
        <Button label="No thanks" variant="plain" isCompact onPress={closeOffer} />
      </Row>
    </Card>
  );
}
