import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { CHIP_HEIGHT, DAY_HEADER_HEIGHT, LANE_HEIGHT } from './gridMetrics';
import { layOutMonth, type GridSize, type WeekLayout } from './monthLayout';
import { buildCalendarSources } from '../../../../dev/sampleData/buildCalendarSources';
import type { JobDefinition } from '../../../../dev/sampleData/buildJob';
import { assertProperty } from '../../../../dev/testing/assertProperty';
import { addDays } from '../../../domain/dates';
import { buildMonthModel } from '../../../domain/monthModel';

const SIZE: GridSize = { width: 390, height: 500, fontScale: 1, coveredWidth: 70, coveredHeight: 70 };

/** The grid of November 2027 has five weeks and no holiday. */
function createLayout(definition: JobDefinition, height = SIZE.height, yearMonth = '2027-11') {
  const model = buildMonthModel(yearMonth, 'sunday', buildCalendarSources(definition));
  return layOutMonth(model, { ...SIZE, height }, 'en');
}

const repeatItem = (itemCount: number) => ({
  workItems: range(itemCount).map(() => ({ startDate: '2027-11-17' })),
});

function listColumnSegments({ segments }: WeekLayout, index: number) {
  return segments.filter(
    ({ columnIndex, columnCount }) => columnIndex <= index && index < columnIndex + columnCount,
  );
}

test('gives the weeks equal heights when everything fits', () => {
  expect(createLayout(repeatItem(2), 600).map((week) => week.height)).toEqual([120, 120, 120, 120, 120]);
});

test('gives a busy week the spare height of the others', () => {
  expect(createLayout(repeatItem(8), 700).map((week) => week.height)).toEqual([132, 132, 172, 132, 132]);
});

test('breaks a banner across weeks', () => {
  const payments = [{ enteredAmount: 1000, payday: { kind: 'midMonth', yearMonth: '2027-11' } as const }];

  expect(createLayout({ payments }).slice(1, 3)).toMatchObject([
    { segments: [{ columnIndex: 4, columnCount: 3 }] },
    { segments: [{ columnIndex: 0, columnCount: 7 }] },
  ]);
});

test('ends a full cell with the number of hidden chips', () => {
  expect(createLayout(repeatItem(20))[2].overflows).toEqual([
    { columnIndex: 3, laneIndex: 12, hiddenCount: 8 },
  ]);
});

test('puts the number of hidden chips in the header of a short cell', () => {
  expect(createLayout(repeatItem(5), 320)[2].overflows).toEqual([
    { columnIndex: 3, laneIndex: null, hiddenCount: 2 },
  ]);
});

test('gives a long holiday name two lanes', () => {
  expect(listColumnSegments(createLayout({}, 600, '2025-05')[1], 1)).toMatchObject([
    { content: { name: "Children's Day" }, laneCount: 2 },
  ]);
});

describe('a week with two lanes and two overlapping banners', () => {
  const payments = [
    { enteredAmount: 1000, payday: { kind: 'monthStart', yearMonth: '2027-05' } as const },
    { enteredAmount: 2000, payday: { kind: 'weekN', weekNumber: 2, yearMonth: '2027-05' } as const },
  ];
  const workItems = range(60).map((index) => ({ startDate: addDays('2027-05-01', Math.floor(index / 2)) }));

  test.each([
    ['May 5', 3, ['payday', 'holiday']],
    ['May 6', 4, ['payday', 'workItem']],
  ])('leaves one lane of %s free of banners', (_, columnIndex, expectedKinds) => {
    const week = createLayout({ payments, workItems }, 420, '2027-05')[1];

    expect(listColumnSegments(week, columnIndex).map(({ content }) => content.kind)).toEqual(expectedKinds);
  });
});

test("gives scarce lanes to the month's own days before a day of the previous month", () => {
  const workItems = range(4).flatMap(() => [{ startDate: '2027-10-31' }, { startDate: '2027-11-17' }]);

  expect(createLayout({ workItems }, 336).map((week) => week.segments.length)).toEqual([1, 0, 4, 0, 0]);
});

test('makes room above the add button for the chips of a last Saturday', () => {
  const workItems = range(3).map(() => ({ startDate: '2027-07-31' }));

  expect(createLayout({ workItems }, 440, '2027-07')[4].segments).toHaveLength(3);
});

describe('for any items and height', () => {
  const itemArbitrary = fc.tuple(fc.nat(41), fc.nat(9)).map(([dayOffset, durationDays]) => ({
    startDate: addDays('2027-04-25', dayOffset),
    endDate: addDays('2027-04-25', dayOffset + durationDays),
  }));
  const layoutArbitrary = fc
    .tuple(fc.array(itemArbitrary, { maxLength: 60, size: 'max' }), fc.integer({ min: 300, max: 900 }))
    .map(([workItems, height]) => ({ height, weeks: createLayout({ workItems }, height, '2027-05') }));

  function assertForEachColumn(assertColumn: (week: WeekLayout, columnIndex: number) => void) {
    const property = fc.property(layoutArbitrary, ({ weeks }) => {
      for (const week of weeks) range(7).forEach((columnIndex) => assertColumn(week, columnIndex));
    });
    assertProperty(property, 100);
  }

  test('the weeks fill the grid', () => {
    assertProperty(
      fc.property(layoutArbitrary, ({ height, weeks }) => {
        expect(sumBy(weeks, (week) => week.height)).toBeCloseTo(height);
      }),
    );
  });

  test('every entry is drawn or counted', () => {
    assertForEachColumn((week, columnIndex) => {
      const { entries, holidays } = week.days[columnIndex];
      const hiddenCount =
        week.overflows.find((overflow) => overflow.columnIndex === columnIndex)?.hiddenCount ?? 0;

      expect(listColumnSegments(week, columnIndex).length + hiddenCount).toBe(
        entries.length + holidays.length,
      );
    });
  });

  test('no two segments overlap', () => {
    assertForEachColumn((week, columnIndex) => {
      const laneIndexes = listColumnSegments(week, columnIndex).flatMap(({ laneIndex, laneCount }) =>
        range(laneIndex, laneIndex + laneCount),
      );

      expect(new Set(laneIndexes).size).toBe(laneIndexes.length);
    });
  });

  test('no chip lies under the add button', () => {
    assertProperty(
      fc.property(layoutArbitrary, fc.constantFrom(5, 6), ({ weeks }, columnIndex) => {
        for (const { laneIndex } of listColumnSegments(weeks[5], columnIndex)) {
          const chipBottom = DAY_HEADER_HEIGHT + laneIndex * LANE_HEIGHT + CHIP_HEIGHT;

          expect(chipBottom).toBeLessThanOrEqual(weeks[5].height - SIZE.coveredHeight);
        }
      }),
    );
  });
});
