import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import type { SelectedFile } from '../../../dev/fakes/files';
import { failCommits } from '../../../dev/fakes/sqlite';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { DOCUMENT, LINK, listFilePaths, PHOTO, putFile } from '../../../dev/testing/attachmentFixtures';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { renderApp } from '../../../dev/testing/renderApp';
import { findJob } from '../../database/queries/jobs';
import { scheduleItems } from '../../database/schema';
import { listStoredFileNames, type Attachment } from '../../domain/attachment';

const SELECTED_PHOTO = { fileName: 'Sketch.PNG', content: 'sketch' };

async function renderEditor(
  attachments: Attachment[] = [],
  storedFileNames = listStoredFileNames(attachments),
) {
  const services = createFakeServices();
  for (const fileName of storedFileNames) putFile(services.fileStorage, `attachments/${fileName}`);
  const jobs = [buildJob({ attachments, workItems: [{ startDate: '2027-02-20' }] })];
  const app = await renderApp({ url: '/job/job-1', services, jobs });

  async function pickFiles(buttonName: string, ...files: SelectedFile[]) {
    services.filePickers.setNextSelection(files);
    await pressButtons(buttonName);
    await screen.findByRole('button', { name: buttonName });
  }

  return {
    ...app,
    pickFiles,
    listFiles: () => listFilePaths(services.fileStorage),
    getSavedAttachments: () => findJob(app.database, 'job-1')?.attachments,
  };
}

describe('files on disk', () => {
  test('acceptance check 11: deleting a job deletes its items and its photo file', async () => {
    const { database, listFiles } = await renderEditor([PHOTO]);
    expect(listFiles()).toEqual(['attachments/photo-1.jpg']);

    await pressButtons('More actions', 'Delete the job', 'Delete');

    expect(findJob(database, 'job-1')).toBeFalsy();
    expect(database.select().from(scheduleItems).all()).toEqual([]);
    expect(listFiles()).toEqual([]);
  });

  test('saving keeps one copy of a picked photo, under a generated name', async () => {
    const { pickFiles, listFiles, getSavedAttachments } = await renderEditor();

    await pickFiles('Add photo', SELECTED_PHOTO);
    await pressButtons('Save');

    expect(getSavedAttachments()).toMatchObject([{ kind: 'photo', fileName: 'Sketch.PNG', sizeBytes: 6 }]);
    expect(listFiles()).toEqual([expect.stringMatching(/^attachments\/generated-\d+\.png$/)]);
  });

  test('saving deletes the file of a removed attachment', async () => {
    const { listFiles } = await renderEditor([PHOTO, DOCUMENT]);

    await pressButtons('Remove Draft.jpg', 'Save');

    expect(listFiles()).toEqual(['attachments/file-1.docx']);
  });

  test('discarding leaves exactly the files of the stored job', async () => {
    const { pickFiles, listFiles } = await renderEditor([PHOTO]);

    await pickFiles('Add photo', SELECTED_PHOTO);
    await pressButtons('Remove Draft.jpg', 'Close', 'Discard');

    expect(listFiles()).toEqual(['attachments/photo-1.jpg']);
  });

  test('a failed save keeps the picked file', async () => {
    const { services, pickFiles, listFiles } = await renderEditor();
    await pickFiles('Add photo', SELECTED_PHOTO);
    failCommits(services.sqlite);

    await pressButtons('Save');

    expect(listFiles()).toHaveLength(1);
  });

  test('a photo that arrives after the editor has closed leaves no file', async () => {
    const { services, listFiles } = await renderEditor();
    const file = { fileName: 'a.jpg', uri: await services.fileStorage.writeTemporaryFile('a.jpg', 'photo') };
    jest
      .spyOn(services.filePickers, 'pickPhotos')
      .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 5000, [file])));

    await pressButtons('Add photo', 'Close');
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(await screen.findByText(/You left the job before attaching finished/)).toBeOnTheScreen();
    expect(listFiles()).toEqual([]);
  });

  test('the cleanup after launch removes an orphan and keeps the file of the open draft', async () => {
    const { pickFiles, listFiles } = await renderEditor([], ['orphan.jpg']);
    await pickFiles('Add photo', SELECTED_PHOTO);

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(listFiles()).toEqual([expect.stringMatching(/\.png$/)]);
  });
});

describe('adding', () => {
  test('attaches a file of 50 MB and refuses one that is a byte larger', async () => {
    const { pickFiles, listFiles } = await renderEditor();

    await pickFiles(
      'Add file',
      { fileName: 'Raw.zip', content: new Uint8Array(52_428_801) },
      { fileName: 'Final.zip', content: new Uint8Array(52_428_800) },
    );

    expect(screen.getByText('Raw.zip is larger than 50 MB, so it wasn’t attached.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Final.zip' })).toHaveTextContent(/ZIP · 50 MB/);
    expect(listFiles()).toHaveLength(1);
  });

  test('explains a failed copy', async () => {
    const { services, pickFiles } = await renderEditor();
    jest.spyOn(services.fileStorage, 'copyFile').mockRejectedValue(new Error('Disk full'));

    await pickFiles('Add photo', SELECTED_PHOTO);

    expect(screen.getByText(/Couldn’t attach that/)).toBeOnTheScreen();
  });

  test.each([
    [['Add link', 'Save'], [{ kind: 'link', uri: 'https://example.com/a' }]],
    [['Save'], [{ kind: 'link', uri: 'https://example.com/a' }]],
    [['Cancel', 'Save'], []],
  ])('pasting a link and pressing %j stores %j', async (buttonNames, expectedAttachments) => {
    const { user, getSavedAttachments } = await renderEditor();
    await pressButtons('Add link');

    await user.paste(screen.getByLabelText('Link address'), 'https://example.com/a');
    await pressButtons(...buttonNames);

    expect(getSavedAttachments()).toMatchObject(expectedAttachments);
  });

  test('shows the error of an invalid link without a press on Add link', async () => {
    const { user } = await renderEditor();
    await pressButtons('Add link');

    await user.paste(screen.getByLabelText('Link address'), 'drive.example.com');
    await act(() => jest.advanceTimersByTimeAsync(800));

    expect(screen.getByText('Enter a full http:// or https:// address.')).toBeOnTheScreen();
  });

  test('keeps the editor open with its text when Save is pressed on an invalid link', async () => {
    const { user } = await renderEditor();
    await pressButtons('Add link');
    await user.paste(screen.getByLabelText('Link address'), 'drive.example.com');

    await pressButtons('Save');

    expect(screen.getByDisplayValue('drive.example.com')).toBeOnTheScreen();
  });

  test('refuses a link that does not start with http(s)', async () => {
    const { user } = await renderEditor();
    await pressButtons('Add link');

    await user.paste(screen.getByLabelText('Link address'), 'ftp://example.com');
    await pressButtons('Add link');

    expect(screen.getByText('Enter a full http:// or https:// address.')).toBeOnTheScreen();
  });
});

describe('opening', () => {
  test('opens a link in the browser', async () => {
    const { services } = await renderEditor([LINK]);

    await pressButtons('Open example.com');

    expect(services.system.openedUrls).toEqual(['https://example.com/brief']);
  });

  test('known fault: a file opens under its own name after the documents directory has a new path', async () => {
    const { services, pickFiles } = await renderEditor();
    await pickFiles('Add file', { fileName: '[최종] 계약서.pdf', content: Uint8Array.of(1, 2) });
    await pressButtons('Save');
    await screen.unmount();

    services.fileStorage.moveContainer();
    await renderApp({ url: '/job/job-1', services });
    await pressButtons('Open [최종] 계약서.pdf');

    expect(services.sharing.previewedFiles).toEqual([
      { fileName: '[최종] 계약서.pdf', content: Uint8Array.of(1, 2) },
    ]);
  });

  test('shows "file unavailable" for each missing file', async () => {
    await renderEditor([PHOTO, DOCUMENT, LINK], []);

    expect(screen.getAllByText('file unavailable')).toHaveLength(2);
  });

  test('the viewer steps to the next photo and shares that one', async () => {
    const { services } = await renderEditor([
      PHOTO,
      { ...PHOTO, id: 'photo-2', uri: 'photo-2.jpg', fileName: 'Final.jpg', addedAt: 2 },
    ]);

    await pressButtons('Open Draft.jpg', 'Next photo', 'Share photo');

    expect(services.sharing.sharedFiles).toMatchObject([{ fileName: 'Final.jpg' }]);
  });
});
