import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const URI = 'file:///mock/cache/temporary/contract.hwp';

afterEach(() => jest.clearAllMocks());

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction', activityType: null });

  await sharing.shareText('입금 부탁드려요');

  expect(share).toHaveBeenCalledWith({ message: '입금 부탁드려요' });
});

test.each([
  ['sharedAction', true],
  ['dismissedAction', false],
])('resolves the share result %s to %s', async (action, expectedResult) => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action, activityType: null });

  expect(await sharing.shareText('입금 부탁드려요')).toBe(expectedResult);
});

test('shares a file with its MIME type', async () => {
  await sharing.shareFile({ uri: URI, mimeType: 'application/x-hwp' });

  expect(shareAsync).toHaveBeenCalledWith(URI, { mimeType: 'application/x-hwp' });
});

test.each([
  { canPreview: true, previewCount: 1, shareCount: 0 },
  { canPreview: false, previewCount: 0, shareCount: 1 },
])(
  'opens $previewCount viewers and $shareCount share sheets when canPreview is $canPreview',
  async ({ canPreview, previewCount, shareCount }) => {
    jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(canPreview);
    const preview = jest.spyOn(File.prototype, 'preview').mockResolvedValue();

    await sharing.previewFile(URI);

    expect(preview).toHaveBeenCalledTimes(previewCount);
    expect(shareAsync).toHaveBeenCalledTimes(shareCount);
  },
);
