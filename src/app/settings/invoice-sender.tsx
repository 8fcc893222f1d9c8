export { SenderScreen as default } from '../../features/invoices/SenderScreen';
