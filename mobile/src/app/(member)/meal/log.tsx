export { LogMealScreen as default } from '@/features/meals/LogMealScreen';
