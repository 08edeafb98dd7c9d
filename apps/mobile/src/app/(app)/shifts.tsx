export { ShiftsScreen as default } from '@/features/schedule/ShiftsScreen';
