export { PayPeriodsScreen as default } from '@/features/setup/periods/PayPeriodsScreen';
