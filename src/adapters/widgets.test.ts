import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createWidgets } from './widgets';
import { createTestSnapshot, parseSeoulTime } from '../../dev/testing/createTestSnapshot';

interface StoredWidget {
  layout: string;
  timeline?: { timestamp: number; props: { snapshot: string } }[];
  props?: { snapshot: string };
}

const DIRECTORY_URI = 'file:///mock/document/ExpoWidgets/';
const mockStoredWidgets = new Map<string, StoredWidget>();

// Replaces only the native module, after WidgetObject.swift and WidgetObject.kt. The package's JavaScript runs.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const nativeModule = {
    widgetsDirectory: 'file:///mock/document/ExpoWidgets/',
    Widget: function (name: string, layout: string) {
      mockStoredWidgets.set(name, { layout });
      return {
        updateTimeline: (timeline: never) => mockStoredWidgets.set(name, { layout, timeline }),
        updateSnapshot: (props: never) => mockStoredWidgets.set(name, { layout, props }),
      };
    },
  };
  return {
    ...expo,
    requireNativeModule: (name: string) =>
      name === 'ExpoWidgets' ? nativeModule : expo.requireNativeModule(name),
  };
});

async function writeSnapshot(): Promise<void> {
  createWidgets().writeSnapshot(await createTestSnapshot({ now: '2027-01-31T22:10' }));
}

beforeEach(() => {
  mockStoredWidgets.clear();
  new Directory(DIRECTORY_URI).create();
});

afterEach(() => new Directory(DIRECTORY_URI).delete());

test('registers the lock-screen widgets on iOS alone', async () => {
  await writeSnapshot();

  expect([...mockStoredWidgets.keys()]).toEqual([
    ...['TodayWidget', 'IncomeWidget', 'WeekWidget', 'MonthWidget', 'RoomWidget'],
    ...(Platform.OS === 'ios' ? ['NextItemWidget', 'ReceivedWidget'] : []),
  ]);
});

test('registers layouts that use the link modifier of the platform', async () => {
  await writeSnapshot();

  expect(mockStoredWidgets.get('RoomWidget')?.layout).toContain(
    Platform.OS === 'ios' ? 'widgetURL' : 'openURL',
  );
});

if (Platform.OS === 'ios') {
  const listTimestamps = () =>
    mockStoredWidgets.get('MonthWidget')?.timeline?.map((entry) => entry.timestamp);

  test('starts the timeline now and continues on each hour', async () => {
    await writeSnapshot();

    expect(listTimestamps()?.slice(0, 4)).toEqual(
      ['2027-01-31T22:10', '2027-01-31T23:00', '2027-02-01T00:00', '2027-02-01T01:00'].map(parseSeoulTime),
    );
  });

  test('ends the timeline with the last midnight and the expiry', async () => {
    await writeSnapshot();

    expect(listTimestamps()?.slice(-2)).toEqual(['2027-02-14T00:00', '2027-02-15T00:00'].map(parseSeoulTime));
  });
} else {
  test('stores the entries of 15 days as one JSON string', async () => {
    await writeSnapshot();

    expect(JSON.parse(mockStoredWidgets.get('MonthWidget')?.props?.snapshot ?? '').entries).toHaveLength(15);
  });
}

test('writes an image into the shared directory', async () => {
  await createWidgets().writeImage('cat.png', Uint8Array.of(1, 2, 3));

  expect([...(await new File(DIRECTORY_URI, 'cat.png').bytes())]).toEqual([1, 2, 3]);
});

test('lists the images that have not been deleted', async () => {
  const widgets = createWidgets();
  await widgets.writeImage('cat.png', Uint8Array.of(1));
  await widgets.writeImage('room.png', Uint8Array.of(2));

  widgets.deleteImage('room.png');

  expect(widgets.listImageNames()).toEqual(['cat.png']);
});
