export { DepositScreen as default } from '../features/deposits/DepositScreen';
