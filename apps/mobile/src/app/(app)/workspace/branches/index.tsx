export { BranchesScreen as default } from '@/features/setup/branches/BranchesScreen';
