import {
  describeEmergencyNumber,
  getEmergencyContacts,
  type RedFlagSymptom,
} from '@evenweek/domain';
import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button, Notice } from '@/design';
import { useProfile } from '@/features/profile/queries';
import { useServices } from '@/services/services';

import { URGENT_CARE_TEXT } from './urgentCareText';

export function UrgentCareNotice({ symptom }: { symptom: RedFlagSymptom }): ReactNode {
  const { region } = useProfile();
  const { openUrl } = useServices();
  const { emergencyNumber } = getEmergencyContacts(region);
  const { title, getMessage } = URGENT_CARE_TEXT[symptom];

  // VoiceOver ignores live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Notice
      tone="danger"
      icon={TriangleAlert}
      title={title}
      message={getMessage(describeEmergencyNumber(region))}
    >
      {emergencyNumber && (
        <Button
          label={`Call ${emergencyNumber}`}
          icon={Phone}
          variant="danger"
          isCompact
          onPress={() => openUrl(`tel:${emergencyNumber}`)}
        />
      )}
    </Notice>
  );
}
