import { renderLayout } from '../../../dev/fakes/widgetRuntime';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { createTestSnapshot, parseSeoulTime } from '../../../dev/testing/createTestSnapshot';
import { findModifier, listNodes, listTexts } from '../../../dev/widgetGallery/viewTree';
import {
  createRenderRequest,
  listWidgetVariants,
  type WidgetVariant,
} from '../../../dev/widgetGallery/widgetHost';
import type { WidgetName, WidgetSnapshot } from '../../services/widgetSnapshot';
import type { WidgetPlatform } from '../../widgetLayouts/widgetCatalog';

const WRITE_TIME = '2027-01-31T22:00';
const JOBS = [
  buildJob({ id: 'january', title: 'January edit', workItems: [{ startDate: '2027-01-31' }] }),
  buildJob({
    id: 'february',
    title: 'Studio shoot',
    withholdingRate: 'none',
    workItems: [{ startDate: '2027-02-01', startTime: '14:00', typeId: 'visit' }],
    payments: [
      { enteredAmount: 2_300_000, receipts: [{ date: '2027-01-20' }] },
      { enteredAmount: 1_067_000, payday: { kind: 'monthEnd', yearMonth: '2027-02' } },
    ],
  }),
];

let snapshot: WidgetSnapshot;

beforeAll(async () => {
  snapshot = await createTestSnapshot({ jobs: JOBS, now: WRITE_TIME });
});

function listVariants(platform: WidgetPlatform, name: WidgetName): WidgetVariant[] {
  return listWidgetVariants(platform).filter(({ definition }) => definition.name === name);
}

/** Without `family`, it uses the widget's smallest size. */
function createRequest(platform: WidgetPlatform, name: WidgetName, time: string, family?: string) {
  const variant = listVariants(platform, name).find((candidate) => !family || candidate.family === family);
  if (!variant) throw new RangeError(`${name} has no family ${family} on ${platform}`);
  return createRenderRequest(variant, snapshot, parseSeoulTime(time));
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  function renderTexts(name: WidgetName, time: string, family?: string): string[] {
    return listTexts(renderLayout(createRequest(platform, name, time, family)));
  }

  test('shows January until midnight', () => {
    expect(renderTexts('IncomeWidget', '2027-01-31T23:59')).toEqual([
      'Received in Jan',
      '₩2,300,000',
      'Expected',
      '₩0',
    ]);
  });

  test('known fault: a snapshot from January 31 shows the items of February 1 at 00:01', () => {
    expect(renderTexts('TodayWidget', '2027-02-01T00:01')).toEqual([
      'Monday 1',
      'Studio shoot',
      '2:00 PM · Visit',
    ]);
  });

  test('known fault: a snapshot from January 31 shows the totals of February at 00:01', () => {
    expect(renderTexts('IncomeWidget', '2027-02-01T00:01')).toEqual([
      'Received in Feb',
      '₩0',
      'Expected',
      '₩1,067,000',
    ]);
  });

  test('shows times in the large week', () => {
    expect(renderTexts('WeekWidget', WRITE_TIME, 'systemLarge').join(' ')).toContain(
      'Afternoon 14:00 Studio',
    );
  });

  test('still has an entry at the end of the fourteenth day', () => {
    expect(renderTexts('TodayWidget', '2027-02-14T23:59')).toEqual(['Sunday 14', 'Nothing planned today']);
  });

  test('shows "Open the app" once the snapshot has expired', () => {
    expect(renderTexts('TodayWidget', '2027-02-15T00:00')).toEqual(['Open the app']);
  });

  test.each([
    null,
    {},
    { snapshot: '{"entries":[' },
    { snapshot: 'null' },
    { snapshot: '{"language":"en"}' },
  ])('shows "Open the app" in both languages for the props %j', (props) => {
    const root = renderLayout({ ...createRequest(platform, 'MonthWidget', WRITE_TIME), props });

    expect(listTexts(root)).toEqual(['앱을 열어 주세요', 'Open the app']);
  });

  test('uses the dark surface in the dark colour scheme', () => {
    const request = createRequest(platform, 'TodayWidget', WRITE_TIME);

    const root = renderLayout({ ...request, environment: { ...request.environment, colorScheme: 'dark' } });

    expect(root.props.modifiers).toContainEqual(expect.objectContaining({ color: '#221f1c' }));
  });
});

test.each([
  ['IncomeWidget', 'systemMedium', ['₩2,300,000', '₩0', '₩1,067,000']],
  ['ReceivedWidget', 'accessoryRectangular', ['₩2,300,000']],
  ['ReceivedWidget', 'accessoryInline', ['Received in Jan ₩2,300,000']],
  ['ReceivedWidget', 'accessoryCircular', ['2.3M']],
] as const)('marks the amounts of %s %s as privacy-sensitive on iOS', (name, family, expectedTexts) => {
  const nodes = listNodes(renderLayout(createRequest('ios', name, WRITE_TIME, family)));

  expect(nodes.filter((node) => findModifier(node, 'privacySensitive')).flatMap(listTexts)).toEqual(
    expectedTexts,
  );
});
