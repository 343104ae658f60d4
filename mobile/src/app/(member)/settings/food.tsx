export { FoodPreferencesScreen as default } from '@/features/settings/FoodPreferencesScreen';
