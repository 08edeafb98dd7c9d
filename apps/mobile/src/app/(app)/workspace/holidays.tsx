export { HolidaysScreen as default } from '@/features/leave/setup/HolidaysScreen';
