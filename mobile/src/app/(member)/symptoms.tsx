export { SymptomsScreen as default } from '@/features/symptoms/SymptomsScreen';
