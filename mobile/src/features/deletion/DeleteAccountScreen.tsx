import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Server from 'lucide-react-native/icons/server';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';

import { useLocalValue, writeLocalValue } from '@/db/localValues';
import { useStore } from '@/db/store';
import { Button, ListCard, ListRow, Notice, Screen, Text, TextField } from '@/design';
import { useAccount } from '@/features/account/sessionManager';
import { MANAGEMENT_URLS } from '@/features/paywall/subscriptionText';
import { useServices } from '@/services/services';

import { IS_DELETION_PENDING } from './pendingDeletion';
import { PendingDeletionNotice } from './PendingDeletionNotice';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen(): ReactNode {
  const { billing, openUrl } = useServices();
  const store = useStore();
  const { email } = useAccount();
  const isPending = useLocalValue(IS_DELETION_PENDING) ?? false;
  const [confirmation, setConfirmation] = useState('');
  const [error, setError] = useState<string>();

  async function requestDeletion(): Promise<void> {
    if (confirmation.trim().toUpperCase() !== CONFIRMATION_WORD)
      return setError(`Type ${CONFIRMATION_WORD} to continue.`);
    await writeLocalValue(store, IS_DELETION_PENDING, true);
    setConfirmation('');
  }

  function changeConfirmation(text: string): void {
    setConfirmation(text);
    setError(undefined);
  }

  const footer = (
    <>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={confirmation}
        onChangeText={changeConfirmation}
        error={error}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={20}
      />
      <Button label="Delete my account" variant="danger" onPress={requestDeletion} />
    </>
  );
  return (
    <Screen title="Delete account" footer={!isPending && footer}>
      <PendingDeletionNotice />
      <Text color="textMuted">
        This permanently deletes the account for {email}. It can’t be undone.
      </Text>
      <ListCard>
        <ListRow
          icon={Server}
          tone="neutral"
          title="From our server"
          subtitle="Your profile, logs, photos, conversations and Nora’s memory."
        />
        <ListRow
          icon={Smartphone}
          tone="neutral"
          title="From this phone"
          subtitle="The same, plus reports, reminders and widget data. Other devices clear theirs when they next connect."
        />
        <ListRow
          icon={Share}
          title="Export your data first"
          onPress={() => router.push('/settings/export')}
        />
      </ListCard>
      <Notice
        tone="full"
        icon={CreditCard}
        title="A subscription is cancelled separately"
        message="Deleting your account doesn’t stop App Store or Google Play payments. Cancel it in the store."
      >
        <Button
          label="Manage subscriptions"
          variant="outline"
          isCompact
          onPress={() => openUrl(MANAGEMENT_URLS[billing.store])}
        />
      </Notice>
    </Screen>
  );
}
