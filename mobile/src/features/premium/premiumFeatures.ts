import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Camera from 'lucide-react-native/icons/camera';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import Phone from 'lucide-react-native/icons/phone';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Utensils from 'lucide-react-native/icons/utensils';

import type { IconComponent } from '@/design';

interface PremiumFeatureContent {
  icon: IconComponent;
  title: string;
  benefits: readonly string[];
}

/** Everything that needs a subscription, with what its locked screen offers. */
export const PREMIUM_FEATURES = {
  plan: {
    icon: Utensils,
    title: 'A week of meals that follows your dose',
    benefits: [
      'Gentle meals after your dose, fuller ones as appetite returns',
      'Built around your protein target, allergies and tastes',
      'Swap any meal in two taps',
    ],
  },
  grocery: {
    icon: ShoppingBasket,
    title: 'Your shopping list, already written',
    benefits: [
      'Made from your week’s plan and sorted by aisle',
      'Tick things off, add your own and share it',
    ],
  },
  cycle: {
    icon: CalendarHeart,
    title: 'Meals that follow your cycle',
    benefits: [
      'Log periods and see your current phase',
      'A little more energy and fibre on luteal days',
    ],
  },
  progress: {
    icon: ChartLine,
    title: 'See what is changing',
    benefits: [
      'Your weight trend at each dose step',
      'Waist, strength and steps on one timeline',
      'Side effects by day since your dose',
    ],
  },
  symptomPatterns: {
    icon: ChartColumn,
    title: 'Find the pattern in your side effects',
    benefits: ['See which days they tend to fall on', 'Look at each symptom on its own'],
  },
  report: {
    icon: FileText,
    title: 'A month on one page for your prescriber',
    benefits: [
      'Doses, weight, protein and symptoms in a PDF',
      'Made on your phone, ready to share or email',
    ],
  },
  call: {
    icon: Phone,
    title: 'Talk it through with Nora',
    benefits: [
      'Live calls, with her words on screen as she speaks',
      'Interrupt whenever you like',
      'Unlimited messages too',
    ],
  },
  photoAnalysis: {
    icon: Camera,
    title: 'Log a meal from a photo',
    benefits: [
      'Get the foods, protein and fibre from a picture of your plate',
      'Adjust anything before you save',
    ],
  },
} satisfies Record<string, PremiumFeatureContent>;

export type PremiumFeature = keyof typeof PREMIUM_FEATURES;
