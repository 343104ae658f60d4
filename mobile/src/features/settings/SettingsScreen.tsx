import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileUp from 'lucide-react-native/icons/file-up';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LogOut from 'lucide-react-native/icons/log-out';
import Repeat from 'lucide-react-native/icons/repeat';
import Ruler from 'lucide-react-native/icons/ruler';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash-2';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserRound from 'lucide-react-native/icons/user-round';
import Utensils from 'lucide-react-native/icons/utensils';
import Watch from 'lucide-react-native/icons/watch';
import { useState, type ReactNode } from 'react';

import { ListCard, ListRow, Screen, SectionHeader } from '@/design';
import { PendingDeletionNotice } from '@/features/deletion/PendingDeletionNotice';
import { formatSchedule } from '@/features/dose/doseText';
import { useDoseState } from '@/features/dose/queries';
import { usePreferences, useProfile, useTargets } from '@/features/profile/queries';
import { useReminderSettings } from '@/features/reminders/queries';
import { useNotificationPermission } from '@/features/reminders/useNotificationPermission';
import { useSync } from '@/sync/syncEngine';

import { AccountCard } from './AccountCard';
import { PregnancyRow } from './PregnancyRow';
import { SignOutSheet } from './SignOutSheet';
import {
  summarizePreferences,
  summarizeProfile,
  summarizeReminders,
  summarizeTargets,
} from './summaries';

function PersonalSection(): ReactNode {
  const profile = useProfile();
  const targets = useTargets();
  const preferences = usePreferences();
  return (
    <>
      <SectionHeader title="You" />
      <ListCard>
        <ListRow
          icon={UserRound}
          title="Profile"
          subtitle={summarizeProfile(profile)}
          onPress={() => router.push('/settings/profile')}
        />
        <ListRow
          icon={Target}
          tone="protein"
          title="Daily targets"
          subtitle={targets && summarizeTargets(targets, profile)}
          onPress={() => router.push('/settings/targets')}
        />
        <ListRow
          icon={Utensils}
          tone="fibre"
          title="Food preferences"
          subtitle={preferences && summarizePreferences(preferences)}
          onPress={() => router.push('/settings/food')}
        />
        {(profile.sex !== 'male' || profile.isPregnantOrBreastfeeding) && <PregnancyRow />}
      </ListCard>
    </>
  );
}

function MedicineSection(): ReactNode {
  const medication = useDoseState()?.summary.medication;
  return (
    <>
      <SectionHeader title="Medicine" />
      <ListCard>
        <ListRow
          icon={CalendarClock}
          title="Schedule"
          subtitle={medication && formatSchedule(medication)}
          onPress={() => router.push('/dose/schedule')}
        />
        <ListRow
          icon={TrendingUp}
          title="Titration path"
          subtitle="The steps your prescriber gave you"
          onPress={() => router.push('/dose/steps')}
        />
        <ListRow
          icon={Repeat}
          title="Switch medicine"
          subtitle={medication && `Now ${medication.name}`}
          onPress={() => router.push('/dose/switch')}
        />
      </ListCard>
    </>
  );
}

function AppSection(): ReactNode {
  const reminderSettings = useReminderSettings();
  const { permission } = useNotificationPermission();
  return (
    <>
      <SectionHeader title="App" />
      <ListCard>
        <ListRow
          icon={Bell}
          tone="full"
          title="Reminders"
          subtitle={reminderSettings && summarizeReminders(reminderSettings, permission)}
          onPress={() => router.push('/settings/reminders')}
        />
        <ListRow
          icon={Watch}
          tone="water"
          title="Widget, watch and assistant"
          onPress={() => router.push('/surfaces')}
        />
        <ListRow
          icon={Ruler}
          tone="gentle"
          title="Units and appearance"
          onPress={() => router.push('/settings/display')}
        />
        <ListRow
          icon={CreditCard}
          tone="fibre"
          title="Subscription"
          onPress={() => router.push('/subscription')}
        />
      </ListCard>
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const sync = useSync();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  function openSignOut(): void {
    sync.requestSync();
    setIsSignOutOpen(true);
  }

  return (
    <Screen title="Settings">
      <PendingDeletionNotice />
      <AccountCard />
      <PersonalSection />
      <MedicineSection />
      <AppSection />
      <SectionHeader title="Your data" />
      <ListCard>
        <ListRow
          icon={Share}
          title="Export"
          subtitle="As a spreadsheet or a backup"
          onPress={() => router.push('/settings/export')}
        />
        <ListRow
          icon={FileUp}
          title="Import"
          subtitle="From Shotsy or Evenweek"
          onPress={() => router.push('/settings/import')}
        />
        <ListRow
          icon={ShieldCheck}
          title="Privacy"
          subtitle="Never sold, never used for training"
          onPress={() => router.push('/settings/privacy')}
        />
      </ListCard>
      <SectionHeader title="About" />
      <ListCard>
        <ListRow
          icon={HeartHandshake}
          tone="neutral"
          title="Wellness statement"
          onPress={() => router.push('/settings/wellness')}
        />
        <ListRow
          icon={BookOpen}
          tone="neutral"
          title="Credits"
          onPress={() => router.push('/settings/credits')}
        />
      </ListCard>
      <ListCard>
        <ListRow icon={LogOut} tone="neutral" title="Sign out" onPress={openSignOut} />
        <ListRow
          icon={Trash}
          tone="danger"
          title="Delete account"
          onPress={() => router.push('/settings/delete-account')}
        />
      </ListCard>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}
