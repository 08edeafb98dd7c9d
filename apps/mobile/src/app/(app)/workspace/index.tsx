export { OverviewScreen as default } from '@/features/setup/OverviewScreen';
