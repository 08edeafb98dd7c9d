export { CrewScreen as default } from '@/features/crew/CrewScreen';
