export { MeasurementHistoryScreen as default } from '@/features/progress/measurement/MeasurementHistoryScreen';
