export { TwoStepRuleScreen as default } from '@/features/setup/access/TwoStepRuleScreen';
