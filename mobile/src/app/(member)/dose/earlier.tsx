export { EarlierDosesScreen as default } from '@/features/dose/history/EarlierDosesScreen';
