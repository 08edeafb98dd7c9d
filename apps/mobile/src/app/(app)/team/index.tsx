export { TeamHubScreen as default } from '@/features/team/TeamHubScreen';
