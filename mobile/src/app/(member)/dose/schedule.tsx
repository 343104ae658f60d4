export { ScheduleScreen as default } from '@/features/dose/schedule/ScheduleScreen';
