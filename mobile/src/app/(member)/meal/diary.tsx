export { DiaryScreen as default } from '@/features/meals/diary/DiaryScreen';
