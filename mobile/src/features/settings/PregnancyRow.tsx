import { createSave } from '@evenweek/domain';
import Baby from 'lucide-react-native/icons/baby';
import { useState, type ReactNode } from 'react';

import { useStore } from '@/db/store';
import { ConfirmSheet, SwitchRow } from '@/design';
import { useProfile } from '@/features/profile/queries';
import { writeWithUndo } from '@/features/undo/undo';

const REFERRAL =
  'Please tell your prescriber as soon as you can: whether to carry on with your medicine is their decision, with you. Once you confirm, Evenweek pauses your goal weight, the energy deficit and gentle days.';

export function PregnancyRow(): ReactNode {
  const store = useStore();
  const profile = useProfile();
  const [isConfirming, setIsConfirming] = useState(false);

  async function saveStatus(isPregnantOrBreastfeeding: boolean): Promise<void> {
    const message = isPregnantOrBreastfeeding
      ? 'Weight-loss targets paused'
      : 'Weight-loss targets resumed';
    await writeWithUndo(
      store,
      [createSave('profile', { ...profile, isPregnantOrBreastfeeding })],
      message,
    );
    setIsConfirming(false);
  }

  return (
    <>
      <SwitchRow
        icon={Baby}
        tone="gentle"
        title="Pregnant or breastfeeding"
        subtitle={profile.isPregnantOrBreastfeeding ? 'Weight-loss targets are paused' : undefined}
        isOn={profile.isPregnantOrBreastfeeding}
        onChange={(isOn) => (isOn ? setIsConfirming(true) : saveStatus(false))}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Talk to your prescriber"
        message={REFERRAL}
        confirmLabel="Pause weight-loss targets"
        onConfirm={() => saveStatus(true)}
      />
    </>
  );
}
