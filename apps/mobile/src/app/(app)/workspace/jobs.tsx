export { JobsScreen as default } from '@/features/work-jobs/JobsScreen';
