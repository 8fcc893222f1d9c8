export { IncomeScreen as default } from '../../features/income/IncomeScreen';
