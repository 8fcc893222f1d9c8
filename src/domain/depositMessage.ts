import { uniq } from 'es-toolkit';

import { parseAmount } from './amount';
import { findMessageDate, type MessageDate } from './depositDate';
import { findSenderName } from './depositSender';

export interface DepositMessage {
  amount: number;
  senderName: string | null;
  /** As written. `resolveMessageDate` supplies a missing year. */
  date: MessageDate | null;
}

/** The longest Korean text message. The limit also bounds the time that the patterns take. */
const MAX_MESSAGE_LENGTH = 2000;

/** 원 as a unit, and not as the first syllable of a name such as `원더랩`. */
const WON_UNIT = String.raw`(?<=\d{3})원| ?원(?=[이을]?(?![가-힣])|입금)`;
/** `978,000`, `₩978,000`, `978,000원` or `97만 8천원` */
const NUMBER = String.raw`(?:(?:₩|KRW) ?)?\d(?:[\d,.]*\d)?(?:(?:[억만천백] ?[\d,]*)+원|${WON_UNIT})?`;

/** The labels of amounts that are not the transaction's: the balance and a fee. */
const OTHER_AMOUNT_LABEL = String.raw`(?:(?:입금|출금|거래) ?후 ?|현재 ?|통장 ?|계좌 ?)?잔[액고]|(?:(?:출금|인출|지급) ?가능|잔여|남은) ?(?:금액|잔액|액|돈)?|수수료`;
const OTHER_AMOUNT_AFTER_LABEL_PATTERN = new RegExp(
  String.raw`(?:${OTHER_AMOUNT_LABEL})(?:은|\(원\))?[\s:\]-]*${NUMBER}`,
  'g',
);
const BALANCE_BEFORE_LABEL_PATTERN = new RegExp(`${NUMBER} ?잔[액고]`, 'g');

/** A masked number, a number with two hyphens, or ten digits and more with no currency unit. */
const ACCOUNT_NUMBER_PATTERN = /[\d-]*(?:\d\*|\*\d|\*\*)[\d*-]*|\d+-\d+-[\d-]+|\d{10,}(?![\d원])/g;
const TIME_PATTERN = /(?:오[전후] ?)?\d{1,2}:\d\d(?::\d\d)?/g;

const DEPOSIT_LABEL_PATTERN = /입금(?!자|인| ?계좌| ?은행)|님이[\s\S]*(?:보냈|송금)/;
/** 입출금 names a kind of account, and 대출금 is a loan. */
const WITHDRAWAL_LABEL_PATTERN = /(?<![입대])출금|(?<![가-힣])(?:지급|결제|승인)\s*\d|님(?:께|에게)\s/;
/** A deposit that is cancelled, scheduled or only requested, or that is not in won. */
const NON_DEPOSIT_PATTERN =
  /입금[이을]? ?(?:취소|실패|예정|요청|기한|바랍|부탁|해 ?주)|(?<![가-힣])(?:취소 ?|미)입금|\b(?:USD|EUR|JPY|CNY)(?![A-Z])|\$ ?\d|\d ?달러/;

const NUMBER_PATTERN = new RegExp(`[-−]?${NUMBER}`, 'g');
const CURRENCY_FORMAT_PATTERN = /[,원₩]|KRW/;
const AMOUNT_BEFORE_LABEL_PATTERN = /(?:원[이을]?|,\d{3})\s*입금/;
const DIGITS_AFTER_LABEL_PATTERN = /입금(?: ?금?액)?[\s:\]]*(\d+)(?=\s|$)/;

/**
 * Reads a bank's deposit notification by its labels, in any field order. Returns `null` when `text` is
 * not a deposit, or when it has more than one amount that could be the deposit.
 */
export function parseDepositMessage(text: string): DepositMessage | null {
  if (text.length > MAX_MESSAGE_LENGTH) return null;
  const { date, transactionText } = extractTransaction(text);
  if (!DEPOSIT_LABEL_PATTERN.test(transactionText)) return null;
  if (WITHDRAWAL_LABEL_PATTERN.test(transactionText) || NON_DEPOSIT_PATTERN.test(transactionText)) {
    return null;
  }

  const { amount, remainingText } = extractAmount(transactionText);
  if (!amount) return null;
  return { amount, senderName: findSenderName(remainingText), date };
}

export function isWithdrawalMessage(text: string): boolean {
  if (text.length > MAX_MESSAGE_LENGTH) return false;
  return WITHDRAWAL_LABEL_PATTERN.test(extractTransaction(text).transactionText);
}

/** Replaces the date, time, account number, balance and fee with line breaks, which separate the other fields. */
function extractTransaction(text: string): { date: MessageDate | null; transactionText: string } {
  const normalizedText = text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ');
  const dateMatch = findMessageDate(normalizedText);
  const textWithoutDate = dateMatch ? normalizedText.replace(dateMatch.text, '\n') : normalizedText;
  const transactionText = textWithoutDate
    .replace(TIME_PATTERN, '\n')
    .replace(OTHER_AMOUNT_AFTER_LABEL_PATTERN, '\n')
    .replace(BALANCE_BEFORE_LABEL_PATTERN, '\n')
    .replace(ACCOUNT_NUMBER_PATTERN, '\n');
  return { date: dateMatch?.date ?? null, transactionText };
}

/** Plain digits can be part of a sender's name, so they are the amount only directly after the deposit label. */
function extractAmount(text: string): { amount: number | null; remainingText: string } {
  const isAmount = (numberText: string) => CURRENCY_FORMAT_PATTERN.test(numberText);
  const amounts = uniq((text.match(NUMBER_PATTERN) ?? []).filter(isAmount).map(parseAmount));
  const [, plainDigits] = DIGITS_AFTER_LABEL_PATTERN.exec(text) ?? [];
  if (plainDigits && !AMOUNT_BEFORE_LABEL_PATTERN.test(text)) {
    return {
      amount: amounts.length === 0 ? parseAmount(plainDigits) : null,
      remainingText: text.replace(DIGITS_AFTER_LABEL_PATTERN, '입금\n'),
    };
  }
  return {
    amount: amounts.length === 1 ? (amounts[0] ?? null) : null,
    remainingText: text.replace(NUMBER_PATTERN, (numberText) => (isAmount(numberText) ? '\n' : numberText)),
  };
}
