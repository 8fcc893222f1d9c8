import { range } from 'es-toolkit';

import type { JobDefinition } from './buildJob';
import type { SampleContext } from './sampleContext';
import { addDays, SATURDAY_INDEX, SUNDAY_INDEX } from '../../src/domain/dates';
import { getLocalization } from '../../src/i18n/localization';

const TUESDAY_INDEX = 2;
const CLASS_FEE = 300_000;

/** The work that repeats every month: weddings, evening classes and portraits. */
export function listMonthlyJobs(context: SampleContext): JobDefinition[] {
  return range(-11, 2).flatMap((monthOffset) => [
    defineWedding(context, monthOffset),
    defineClasses(context, monthOffset),
    ...(monthOffset % 2 === 0 ? [definePortraits(context, monthOffset)] : []),
  ]);
}

function defineWedding(
  { language, selectText, getMonth, getNthWeekday }: SampleContext,
  monthOffset: number,
): JobDefinition {
  const monthName = getLocalization(language).formatMonth(getMonth(monthOffset));
  const shootDate = getNthWeekday(monthOffset, SATURDAY_INDEX, 2);
  return {
    title: selectText(`본식 촬영 (${monthName})`, `Wedding in ${monthName}`),
    tagId: 'studio',
    withholdingRate: 'business3Percent',
    workItems: [
      {
        typeId: 'visit',
        startDate: shootDate,
        startTime: '11:00',
        endTime: '15:00',
        location: selectText('청담동', 'Cheongdam'),
      },
      { typeId: 'deadline', startDate: addDays(shootDate, 13) },
    ],
    payments: [
      { enteredAmount: 500_000, payday: { kind: 'exact', date: addDays(shootDate, -29) } },
      {
        enteredAmount: 1_200_000 + ((Math.abs(monthOffset) * 3) % 5) * 300_000,
        payday: { kind: 'monthEnd', yearMonth: getMonth(monthOffset + 1) },
      },
    ],
  };
}

function defineClasses(
  { language, selectText, getMonth, getNthWeekday }: SampleContext,
  monthOffset: number,
): JobDefinition {
  const monthName = getLocalization(language).formatMonth(getMonth(monthOffset));
  const workItems = range(1, 5).map((ordinal) => ({
    typeId: 'visit',
    startDate: getNthWeekday(monthOffset, TUESDAY_INDEX, ordinal),
    startTime: '19:00',
    endTime: '21:00',
  }));
  return {
    title: selectText(`사진 강의 (${monthName})`, `Classes in ${monthName}`),
    tagId: 'academy',
    withholdingRate: 'business3Percent',
    workItems,
    payments: [
      {
        enteredAmount: CLASS_FEE * workItems.length,
        payday: { kind: 'midMonth', yearMonth: getMonth(monthOffset + 1) },
      },
    ],
  };
}

function definePortraits({ selectText, getNthWeekday }: SampleContext, monthOffset: number): JobDefinition {
  const shootDate = getNthWeekday(monthOffset, SUNDAY_INDEX, 3);
  return {
    title: selectText('야외 스냅', 'Outdoor portraits'),
    tagId: 'portraits',
    clientName:
      monthOffset % 4 === 0 ? selectText('김하늘', 'Haneul Kim') : selectText('박서윤', 'Seoyun Park'),
    workItems: [
      {
        typeId: 'visit',
        startDate: shootDate,
        startTime: '16:00',
        location: selectText('서울숲', 'Seoul Forest'),
      },
    ],
    payments: [{ enteredAmount: 350_000, payday: { kind: 'exact', date: addDays(shootDate, 1) } }],
  };
}
