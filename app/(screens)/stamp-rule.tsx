export { StampRuleScreen as default } from '@/components/loyalty/StampRuleScreen';
