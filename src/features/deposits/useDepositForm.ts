import { useState } from 'react';
import { Keyboard } from 'react-native';

import { groupDigits, parseAmount } from '../../domain/amount';
import type { IsoDate } from '../../domain/dates';
import { resolveMessageDate } from '../../domain/depositDate';
import { isWithdrawalMessage, parseDepositMessage } from '../../domain/depositMessage';
import { positiveAmountSchema } from '../../domain/receiptForm';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { useStoreState } from '../../store/useStore';
import { showToast } from '../../ui/toast/showToast';
import { translateReceiptError } from '../payments/translateReceiptError';

type MessageError = 'emptyClipboard' | 'withdrawal' | 'unreadable';

interface DepositDraft {
  amountText: string;
  senderName: string | null;
  /** `null` follows the current date. */
  date: IsoDate | null;
  messageText: string;
  messageError: MessageError | null;
}

const EMPTY_DRAFT: DepositDraft = {
  amountText: '',
  senderName: null,
  date: null,
  messageText: '',
  messageError: null,
};

export type DepositForm = ReturnType<typeof useDepositForm>;

/** Holds a deposit as it is pasted or typed. The message stays in component state and is never stored. */
export function useDepositForm() {
  const { clipboard } = useServices();
  const { t } = useLocalization();
  const { currentDate } = useStoreState();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const amountResult = draft.amountText === '' ? null : positiveAmountSchema.safeParse(draft.amountText);

  /** Resolves to whether the clipboard held a deposit. Any other text leaves the amount and the date unchanged. */
  async function pasteMessage(): Promise<boolean> {
    const text = await clipboard.readText();
    Keyboard.dismiss();
    const deposit = readDeposit(text, currentDate);
    if (deposit) setDraft({ ...EMPTY_DRAFT, date: draft.date, ...deposit });
    else showPasteError(getMessageError(text) ?? 'emptyClipboard');
    return deposit !== null;
  }

  /** The message field, which shows `messageError`, is hidden while there is an amount. */
  function showPasteError(messageError: MessageError) {
    if (draft.amountText === '') setDraft({ ...draft, messageError });
    else showToast({ message: t(`deposits.errors.${messageError}`), tone: 'error' });
  }

  function setMessageText(messageText: string) {
    const deposit = readDeposit(messageText, currentDate);
    const isPasted = Math.abs(messageText.length - draft.messageText.length) > 1;
    setDraft({
      ...EMPTY_DRAFT,
      date: draft.date,
      ...deposit,
      // A pasted deposit empties the field, which makes room for the matches.
      messageText: deposit && isPasted ? '' : messageText,
      messageError: deposit ? null : getMessageError(messageText),
    });
  }

  function setAmountText(amountText: string) {
    setDraft({ ...draft, amountText, messageText: '', messageError: null });
  }

  return {
    ...draft,
    date: draft.date ?? currentDate,
    amount: amountResult?.data ?? null,
    amountError: translateReceiptError(t, amountResult?.error?.issues[0]?.message),
    pasteMessage,
    setMessageText,
    setAmountText,
    setDate: (date: IsoDate) => setDraft({ ...draft, date }),
  };
}

/** Reads a bank's message, or an amount copied by itself. The result has a `date` only when `text` has one. */
function readDeposit(text: string, currentDate: IsoDate): Partial<DepositDraft> | null {
  const message = parseDepositMessage(text);
  const amount = message?.amount ?? parseAmount(text);
  if (!amount) return null;
  const deposit = { amountText: groupDigits(amount), senderName: message?.senderName ?? null };
  return message?.date ? { ...deposit, date: resolveMessageDate(message.date, currentDate) } : deposit;
}

/** Returns why `text`, which holds no deposit, was refused, or `null` when it is blank. */
function getMessageError(text: string): MessageError | null {
  if (text.trim() === '') return null;
  return isWithdrawalMessage(text) ? 'withdrawal' : 'unreadable';
}
