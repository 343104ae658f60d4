import Activity from 'lucide-react-native/icons/activity';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash-2';

import type { IconComponent, Tone } from '@/design';

// docs/privacy.md names the code behind each privacy statement. Change them together.

export interface Statement {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  text: string;
}

export const PRIVACY_STATEMENTS: readonly Statement[] = [
  {
    icon: ShieldCheck,
    title: 'Never sold, never used for adverts',
    text: 'Evenweek has no adverts and no tracking or analytics. Your data isn’t sold or shared with advertisers, and nothing you write, say or photograph is used to train a model.',
  },
  {
    icon: Server,
    tone: 'water',
    title: 'What we store',
    text: 'Your email address, subscription status, profile, settings, logs, plans, conversations and Nora’s memory are kept on our server, so that they’re on every device you use. They aren’t end-to-end encrypted, because Nora reads them to answer you.',
  },
  {
    icon: MessageCircle,
    tone: 'gentle',
    title: 'What Nora reads',
    text: 'Before she answers, Nora reads your profile, food preferences, targets, doses, weight, latest period, the past week’s logs and notes, your last few messages and her memory. That happens on servers we run. You can see, edit and delete everything she remembers.',
  },
  {
    icon: Mic,
    tone: 'gentle',
    title: 'Calls',
    text: 'During a call your voice is sent to our server and turned into text. The audio isn’t stored. The transcript joins your conversation.',
  },
  {
    icon: Camera,
    tone: 'protein',
    title: 'Meals and photos',
    text: 'What you type about a meal is sent to our server to work out its figures. A photo is kept there with your meal, and may be analysed too. Its location and camera details are removed. A photo that no meal uses is deleted after about 30 days.',
  },
  {
    icon: Smartphone,
    tone: 'fibre',
    title: 'On your phone',
    text: 'Your records and recent photos stay on this phone so that Evenweek works offline, and an iPhone includes them in its backups. Reminders and reports are made here. Reminders don’t name your medicine unless you ask them to. The widget, watch and voice assistant do name it, if you use them. What you say to that assistant is handled by Apple or Google.',
  },
  {
    icon: CreditCard,
    tone: 'full',
    title: 'Who else is involved',
    text: 'Apple or Google takes payment, and confirms who you are if you sign in with them. Our email provider delivers your sign-in codes. We send none of them your health data.',
  },
  {
    icon: Trash,
    tone: 'neutral',
    title: 'Taking it or deleting it',
    text: 'You can export your records and photos or delete your account in Settings, without a subscription. Deleting removes your records and photos from our server straight away, and from each device when it next connects.',
  },
];

export const WELLNESS_STATEMENTS: readonly Statement[] = [
  {
    icon: HeartHandshake,
    title: 'A wellness tool',
    text: 'Evenweek helps you keep track and eat well. It doesn’t diagnose or treat anything, and it isn’t affiliated with any maker of medicines.',
  },
  {
    icon: Stethoscope,
    tone: 'gentle',
    title: 'Doses are for your prescriber',
    text: 'Evenweek never recommends starting, changing, skipping or stopping a dose. Your titration path and reminders only repeat what you entered. In an emergency, call your local emergency number.',
  },
  {
    icon: BookOpen,
    tone: 'fibre',
    title: 'Nora is an AI',
    text: 'She explains published trials and medicine labels in plain words. She isn’t a clinician and she can be wrong.',
  },
  {
    icon: Activity,
    tone: 'water',
    title: 'Figures are estimates',
    text: 'Your medicine level is calculated from a typical half-life, not measured. Targets and meal figures are estimates too.',
  },
];

export const CREDITS = [
  {
    title: 'U.S. Department of Agriculture',
    detail: 'Food and nutrient figures. Public domain.',
    url: 'https://fdc.nal.usda.gov',
  },
  {
    title: 'Noto Emoji',
    detail: 'Food illustrations by Google. Apache License 2.0.',
    url: 'https://github.com/googlefonts/noto-emoji',
  },
  {
    title: 'SCOWL',
    detail:
      'English word lists. Copyright Kevin Atkinson, used with the permission in their licence.',
    url: 'http://wordlist.aspell.net',
  },
  {
    title: 'Vosk',
    detail: 'Speech recognition by Alpha Cephei. Apache License 2.0.',
    url: 'https://alphacephei.com/vosk',
  },
  {
    title: 'Silero VAD',
    detail: 'Voice detection by the Silero team. MIT licence.',
    url: 'https://github.com/snakers4/silero-vad',
  },
  {
    title: 'Flite',
    detail: 'Speech synthesis by Carnegie Mellon University. BSD-style licence.',
    url: 'https://github.com/festvox/flite',
  },
  {
    title: 'Manrope',
    detail: 'Typeface by the Manrope Project Authors. SIL Open Font License 1.1.',
    url: 'https://fonts.google.com/specimen/Manrope',
  },
  {
    title: 'Lucide',
    detail: 'Icons by the Lucide contributors and Cole Bemis. ISC and MIT licences.',
    url: 'https://lucide.dev',
  },
];
