export { CalibrationScreen as default } from '@/features/calibration/CalibrationScreen';
