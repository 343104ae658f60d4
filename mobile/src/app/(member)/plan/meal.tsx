export { MealDetailScreen as default } from '@/features/plan/MealDetailScreen';
