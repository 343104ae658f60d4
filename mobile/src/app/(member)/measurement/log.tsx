export { MeasurementLogScreen as default } from '@/features/progress/measurement/MeasurementLogScreen';
