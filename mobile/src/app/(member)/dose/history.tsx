export { HistoryScreen as default } from '@/features/dose/history/HistoryScreen';
