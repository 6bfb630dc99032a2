export { OtherMoneyScreen as default } from '@/features/otherMoney/OtherMoneyScreen';
