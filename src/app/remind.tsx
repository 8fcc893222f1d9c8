export { RemindScreen as default } from '../features/invoices/RemindScreen';
