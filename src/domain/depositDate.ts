import { addDays, createDate, createYearMonth, getYear, isIsoDate, type IsoDate } from './dates';

/** The date in a bank's notification. Most banks leave out the year. */
export interface MessageDate {
  year: number | null;
  monthNumber: number;
  dayOfMonth: number;
}

const YEAR = String.raw`(?:(20\d\d)(?:[/-]|\. ?|년 ?)|(\d\d)(?:[./-]|년 ?))`;
const MONTH = String.raw`(1[0-2]|0?[1-9])(?:[/-]|\. ?|월 ?)`;
const DAY = String.raw`(3[01]|[12]\d|0?[1-9])(?![\d*]|-[\d*]|,\d{3})[일.]?(?: ?\([월화수목금토일]\))?`;
const DATE_PATTERN = new RegExp(String.raw`(?<![\d*./-])${YEAR}?${MONTH}${DAY}`, 'g');
const LEADING_TIME_PATTERN = /^[\s,]*(?:오[전후] ?)?\d{1,2}:\d\d/;
/** What is left of a line that holds only a date: nothing, or a label such as `거래일자:`. */
const DATE_LABEL_PATTERN = /^\s*(?:\S*(?:일[시자]?|날짜)[\s:]*)?$/;

/**
 * Returns the transaction's date, with the text that it was read from. A date with neither a time nor a full
 * year must have a line to itself, because a sender's memo often names the day of the work: `김하늘 5/15 본식`.
 */
export function findMessageDate(text: string): { date: MessageDate; text: string } | null {
  const matches = [...text.matchAll(DATE_PATTERN)];
  const dateMatch =
    matches.find((match) => LEADING_TIME_PATTERN.test(text.slice(match.index + match[0].length))) ??
    matches.find(([dateText, fullYear]) => fullYear !== undefined || isOnOwnLine(dateText, text));
  if (!dateMatch) return null;

  const [matchedText, fullYear, shortYear, month, day] = dateMatch;
  const year = shortYear ? `20${shortYear}` : fullYear;
  return {
    date: { year: year ? Number(year) : null, monthNumber: Number(month), dayOfMonth: Number(day) },
    text: matchedText,
  };
}

/**
 * Returns the latest occurrence of `messageDate` in this year or the last that is not after `currentDate`.
 * Returns `currentDate` for a date that is missing, does not exist or is in the future.
 */
export function resolveMessageDate(messageDate: MessageDate | null, currentDate: IsoDate): IsoDate {
  if (!messageDate) return currentDate;
  const { year, monthNumber, dayOfMonth } = messageDate;
  // A bank writes the date in Korea, which can be one day after the date of a device abroad.
  const latestDate = addDays(currentDate, 1);
  const years = year === null ? [getYear(latestDate), getYear(latestDate) - 1] : [year];
  const date = years
    .map((candidateYear) => createDate(createYearMonth(candidateYear, monthNumber), dayOfMonth))
    .find((candidateDate) => isIsoDate(candidateDate) && candidateDate <= latestDate);
  return date && date < currentDate ? date : currentDate;
}

function isOnOwnLine(dateText: string, text: string): boolean {
  return text
    .split('\n')
    .some((line) => line.includes(dateText) && DATE_LABEL_PATTERN.test(line.replace(dateText, '')));
}
