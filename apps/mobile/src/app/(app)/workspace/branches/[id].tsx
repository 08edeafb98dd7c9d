export { BranchScreen as default } from '@/features/setup/branches/BranchScreen';
