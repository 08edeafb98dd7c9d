export { RulesScreen as default } from '@/features/auditor/RulesScreen';
