import type { JobDefinition } from './buildJob';
import type { SampleContext } from './sampleContext';
import { addDays } from '../../src/domain/dates';

/** One-off jobs around today. A payment that defines `receipts` keeps them, so it can stay overdue. */
export function listProjectJobs({
  currentDate,
  selectText,
  getMonth,
  getDate,
}: SampleContext): JobDefinition[] {
  return [
    {
      title: selectText('패키지 디자인', 'Packaging design'),
      tagId: 'cafe',
      vatMode: 'added',
      withholdingRate: 'business3Percent',
      workItems: [{ startDate: getDate(-4, 18) }],
      payments: [
        { enteredAmount: 2_400_000, payday: { kind: 'weekN', weekNumber: 3, yearMonth: getMonth(-3) } },
      ],
    },
    {
      title: selectText('도서관 특강', 'Library talk'),
      clientName: selectText('새솔도서관', 'Saesol Library'),
      color: 'lime',
      withholdingRate: 'otherIncome',
      workItems: [{ typeId: 'visit', startDate: getDate(-2, 6), startTime: '14:00' }],
      payments: [{ enteredAmount: 400_000, payday: { kind: 'exact', date: getDate(-2, 15) } }],
    },
    {
      title: selectText('신제품 릴스', 'Launch reels'),
      tagId: 'brand',
      withholdingRate: 'business3Percent',
      note: selectText('15초 영상 3편, 수정 2회까지', 'Three 15-second cuts, two rounds of changes'),
      workItems: [
        { typeId: 'visit', startDate: addDays(currentDate, -40) },
        { startDate: addDays(currentDate, -33) },
      ],
      payments: [
        {
          enteredAmount: 800_000,
          payday:
            currentDate > getDate(0, 10)
              ? { kind: 'monthStart', yearMonth: getMonth(0) }
              : { kind: 'monthEnd', yearMonth: getMonth(-1) },
          receipts: [],
        },
      ],
    },
    {
      title: selectText('메뉴판 디자인', 'Menu board'),
      tagId: 'cafe',
      withholdingRate: 'business3Percent',
      workItems: [{ startDate: addDays(currentDate, -13) }],
      payments: [{ enteredAmount: 500_000, payday: { kind: 'exact', date: addDays(currentDate, 8) } }],
    },
    {
      title: selectText('협찬 리뷰', 'Sponsor review'),
      tagId: 'brand',
      workItems: [
        { typeId: 'contact', startDate: addDays(currentDate, 2) },
        { startDate: addDays(currentDate, 9) },
      ],
    },
    {
      title: selectText('제주 출장', 'Jeju trip'),
      tagId: 'brand',
      vatMode: 'included',
      workItems: [
        {
          typeId: 'visit',
          startDate: addDays(currentDate, 7),
          endDate: addDays(currentDate, 9),
          location: selectText('애월', 'Aewol'),
        },
      ],
      payments: [{ enteredAmount: 1_650_000 }],
    },
    {
      title: selectText('화보 촬영', 'Lookbook'),
      tagId: 'studio',
      vatMode: 'added',
      withholdingRate: 'business3Percent',
      workItems: [
        {
          typeId: 'visit',
          startDate: currentDate,
          startTime: '14:00',
          endTime: '18:00',
          location: selectText('성수동', 'Seongsu'),
        },
      ],
      payments: [{ enteredAmount: 1_000_000, payday: { kind: 'monthEnd', yearMonth: getMonth(0) } }],
    },
    {
      title: selectText('로고 리뉴얼', 'Logo redesign'),
      tagId: 'cafe',
      vatMode: 'added',
      withholdingRate: 'business3Percent',
      workItems: [
        { typeId: 'meeting', startDate: addDays(currentDate, -14), startTime: '15:00' },
        { typeId: 'meeting', startDate: currentDate, startTime: '10:30' },
        { startDate: addDays(currentDate, 5), startTime: '18:00' },
      ],
      payments: [{ enteredAmount: 1_000_000, payday: { kind: 'monthEnd', yearMonth: getMonth(1) } }],
    },
  ];
}
