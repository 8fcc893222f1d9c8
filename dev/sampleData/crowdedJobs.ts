import { range } from 'es-toolkit';

import type { JobDefinition } from './buildJob';
import type { SampleContext } from './sampleContext';
import { MAX_AMOUNT } from '../../src/domain/amount';
import { addDays } from '../../src/domain/dates';
import { PALETTE_COLORS } from '../../src/domain/paletteColor';

/** Jobs that stress a layout: very long text, an eleven-digit amount, and more items than the month can show. */
export function listCrowdedJobs({
  currentDate,
  selectText,
  getMonth,
  getDate,
}: SampleContext): JobDefinition[] {
  const longTextJob: JobDefinition = {
    title: selectText(
      '전국 매장 리뉴얼 기념 브랜드 캠페인 메인 비주얼 촬영 및 상세 페이지 디자인과 숏폼 영상 편집 일체',
      'Nationwide store relaunch campaign visuals and video editing',
    ),
    clientName: selectText(
      '주식회사 푸른바다 인터내셔널 마케팅 커뮤니케이션 본부',
      'Blue Ocean International Communications',
    ),
    color: 'indigo',
    withholdingRate: 'business3Percent',
    workItems: [
      { typeId: 'visit', startDate: currentDate, endDate: addDays(currentDate, 5), startTime: '09:00' },
    ],
    payments: [
      {
        enteredAmount: MAX_AMOUNT,
        payday: { kind: 'exact', date: addDays(currentDate, -1) },
        receipts: [{ date: currentDate, amount: 12_345_678_900 }],
      },
    ],
  };
  const fillerJobs = PALETTE_COLORS.map((color, index): JobDefinition => ({
    title: selectText(`제품 촬영 ${index + 1}`, `Product shoot ${index + 1}`),
    color,
    workItems: range(6).map((itemIndex) => ({
      typeId: 'visit',
      startDate: getDate(0, 1 + ((index + itemIndex * 5) % 28)),
    })),
    payments: [
      {
        enteredAmount: 250_000,
        payday: { kind: 'weekN', weekNumber: 1 + (index % 4), yearMonth: getMonth(0) },
        receipts: [],
      },
    ],
  }));
  return [...fillerJobs, longTextJob];
}
