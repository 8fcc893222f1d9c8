import { useState } from 'react';
import { Keyboard } from 'react-native';

import { groupDigits } from '../../domain/amount';
import type { IsoDate } from '../../domain/dates';
import { resolveMessageDate } from '../../domain/depositDate';
import { isWithdrawalMessage, parseDepositMessage } from '../../domain/depositMessage';
import { positiveAmountSchema } from '../../domain/receiptForm';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { useStoreState } from '../../store/useStore';
import { translateReceiptError } from '../payments/translateReceiptError';

interface DepositDraft {
  amountText: string;
  senderName: string | null;
  /** `null` follows the current date. */
  date: IsoDate | null;
  messageText: string;
  messageError: 'emptyClipboard' | 'withdrawal' | 'unreadable' | null;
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

  async function pasteMessage() {
    const text = await clipboard.readText();
    Keyboard.dismiss();
    setDraft(
      text.trim() === ''
        ? { ...EMPTY_DRAFT, messageError: 'emptyClipboard' }
        : readMessage(text, currentDate),
    );
  }

  function setMessageText(messageText: string) {
    const nextDraft = messageText.trim() === '' ? EMPTY_DRAFT : readMessage(messageText, currentDate);
    const isPastedDeposit =
      nextDraft.amountText !== '' && Math.abs(messageText.length - draft.messageText.length) > 1;
    // A pasted deposit empties the field, which makes room for the matches.
    setDraft(isPastedDeposit ? nextDraft : { ...nextDraft, messageText });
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

function readMessage(text: string, currentDate: IsoDate): DepositDraft {
  const message = parseDepositMessage(text);
  if (!message) {
    return { ...EMPTY_DRAFT, messageError: isWithdrawalMessage(text) ? 'withdrawal' : 'unreadable' };
  }
  return {
    ...EMPTY_DRAFT,
    amountText: groupDigits(message.amount),
    senderName: message.senderName,
    date: resolveMessageDate(message.date, currentDate),
  };
}
