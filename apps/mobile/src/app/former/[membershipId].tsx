export { FormerHistoryScreen as default } from '@/features/history/FormerHistoryScreen';
