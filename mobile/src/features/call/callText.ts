import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { IconComponent } from '@/design';

import type { CallEnding } from './session/callState';

export interface EndingText {
  icon: IconComponent;
  title: string;
  message: string;
}

const FAULT: EndingText = {
  icon: CircleAlert,
  title: 'Something went wrong',
  message: 'The call had to end. It was nothing you did, so please try again.',
};

export const ENDING_TEXTS: Record<CallEnding, EndingText> = {
  hung_up: { icon: PhoneOff, title: 'Call ended', message: 'Call again whenever you like.' },
  offline: {
    icon: WifiOff,
    title: 'Needs connection',
    message:
      'Calls need the internet. In messages, Nora can still tell you your next dose and today’s protein.',
  },
  unreachable: {
    icon: WifiOff,
    title: 'Couldn’t reach Nora',
    message: 'Check your connection, then try again.',
  },
  connection_lost: {
    icon: WifiOff,
    title: 'The call dropped',
    message: 'The connection was lost. Call again to carry on.',
  },
  backgrounded: {
    icon: Smartphone,
    title: 'Call ended when you left',
    message: 'Nora never listens while Evenweek is in the background.',
  },
  audio_interrupted: {
    icon: PhoneIncoming,
    title: 'Another call came in',
    message: 'Your phone needed the microphone. Call Nora back when you’re free.',
  },
  audio_failed: {
    icon: CircleAlert,
    title: 'Couldn’t play the sound',
    message: 'Close any other app that is using the speaker, then try again.',
  },
  silence_timeout: {
    icon: Clock,
    title: 'It went quiet',
    message: 'Nora didn’t hear anything for a while, so she ended the call.',
  },
  call_too_long: {
    icon: Clock,
    title: 'That’s 30 minutes',
    message: 'Calls end after half an hour. You can start another straight away.',
  },
  utterance_too_long: {
    icon: Clock,
    title: 'That was a lot to take in',
    message:
      'Nora can listen for 30 seconds at a time. Try a shorter question, or somewhere quieter.',
  },
  replaced: {
    icon: Smartphone,
    title: 'Call moved',
    message: 'You started a call with Nora on another device.',
  },
  at_capacity: {
    icon: Users,
    title: 'All lines are busy',
    message: 'Try again in a minute, or send Nora a message instead.',
  },
  server_shutdown: {
    icon: Clock,
    title: 'We had to end the call',
    message: 'Evenweek is being updated. You can call again in a moment.',
  },
  premium_required: {
    icon: Sparkles,
    title: 'Calls are part of Premium',
    message: 'Your subscription isn’t active. You can still message Nora.',
  },
  unauthenticated: {
    icon: CircleAlert,
    title: 'Please sign in again',
    message: 'You were signed out, so the call ended.',
  },
  account_deleted: {
    icon: CircleAlert,
    title: 'This account was deleted',
    message: 'The call has ended.',
  },
  server_error: FAULT,
  malformed_message: FAULT,
  message_too_large: FAULT,
  rate_limited: FAULT,
};

export const INTRODUCTION = {
  title: 'Talk it through',
  message: 'Ask about food, side effects or your week. Your voice is never recorded.',
} as const;

export const INPUT_NOTICES = {
  denied: {
    title: 'Nora can’t hear you',
    message: 'Allow the microphone in Settings to talk. You can still tap or type.',
  },
  unavailable: {
    title: 'The microphone isn’t available',
    message: 'Another app may be using it. You can still tap or type.',
  },
  noRecognition: {
    title: 'Tap or type your questions',
    message: 'Speech recognition isn’t set up here. Nora will still answer out loud.',
  },
} as const;
