export { MembersScreen as default } from '@/features/setup/members/MembersScreen';
