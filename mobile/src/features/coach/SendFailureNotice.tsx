import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Button, Notice } from '@/design';
import { useIsPremium } from '@/features/premium/useIsPremium';

import type { SendFailure } from './useConversation';

export function SendFailureNotice({
  failure,
  onRetry,
}: {
  failure: SendFailure;
  onRetry: () => void;
}): ReactNode {
  const isPremium = useIsPremium();
  const retryButton = <Button label="Try again" variant="outline" isCompact onPress={onRetry} />;
  switch (failure) {
    case 'connection':
      return (
        <Notice
          tone="full"
          icon={WifiOff}
          title="Needs connection"
          message="Your message is kept below. Nora can still tell you your next dose and today’s totals."
        >
          {retryButton}
        </Notice>
      );
    case 'server':
      return (
        <Notice
          tone="danger"
          icon={CloudAlert}
          title="Nora couldn’t answer"
          message="Your message is kept below. Please try again in a moment."
        >
          {retryButton}
        </Notice>
      );
    case 'quota':
      if (isPremium) return null;
      return (
        <Notice
          icon={Sparkles}
          title="That’s today’s free messages"
          message="You get more at midnight. Urgent help and quick look-ups are always free."
        >
          <Button label="See Premium" isCompact onPress={() => router.push('/paywall')} />
        </Notice>
      );
  }
}
