export { GroceryScreen as default } from '@/features/grocery/GroceryScreen';
