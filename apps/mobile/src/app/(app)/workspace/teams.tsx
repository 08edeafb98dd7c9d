export { TeamsScreen as default } from '@/features/setup/teams/TeamsScreen';
