import type { InvoiceSender } from '../../src/domain/invoiceSender';
import type { Language } from '../../src/domain/language';

const SHARED_DETAILS = {
  accountNumber: '110-123-456789',
  accountHolder: '',
  contact: 'jiwoo@example.com',
  businessNumber: '123-45-67891',
};

export const SAMPLE_SENDERS: Record<Language, InvoiceSender> = {
  ko: { name: '한지우', bankName: '새봄은행', ...SHARED_DETAILS },
  en: { name: 'Jiwoo Han', bankName: 'Saebom Bank', ...SHARED_DETAILS },
};
