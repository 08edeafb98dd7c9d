export { LeaveSetupScreen as default } from '@/features/leave/setup/LeaveSetupScreen';
