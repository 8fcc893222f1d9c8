import { DOCUMENT, LINK, PHOTO } from './attachmentFixtures';
import { recordBackup } from '../../src/database/commands/backups';
import { saveJob } from '../../src/database/commands/jobs';
import { updateRoomPreferences } from '../../src/database/commands/roomPreferences';
import { updateSettings } from '../../src/database/commands/settings';
import { saveTag } from '../../src/database/commands/tags';
import type { CommandContext } from '../../src/database/database';
import * as schema from '../../src/database/schema';
import { buildJob } from '../sampleData/buildJob';

const JOB = buildJob({
  title: '본식 스냅 📷',
  tagId: 'tag-1',
  clientName: '007',
  note: 'Line 1\n"quoted" \\ {"json": [1]} 100%',
  workItems: [{ startDate: '2027-02-10', doneAt: 1_802_217_600_000 }],
  payments: [
    {
      enteredAmount: 99_999_999_999,
      payday: { kind: 'monthEnd', yearMonth: '2027-03' },
      receipts: [{ date: '2027-02-15', amount: 700_000 }],
    },
  ],
  attachments: [PHOTO, DOCUMENT, LINK],
});

/** Writes at least one row to every table that an import copies. */
export function seedEveryTable(context: CommandContext): void {
  const { database, now } = context;
  saveTag(context, { id: 'tag-1', name: '모브 스튜디오', color: 'rose' });
  saveJob(context, JOB);
  updateSettings(context, { firstWeekday: 'monday', visibleCalendarIds: ['work'] });
  recordBackup(context, now.toMillis());
  database
    .insert(schema.scheduleTypes)
    .values({ id: 'type-1', name: '촬영', color: 'teal', isPayment: false, sortOrder: 5 })
    .run();
  database.insert(schema.doneEvents).values({ eventKey: 'event-1' }).run();
  database.insert(schema.ownedProps).values({ propId: 'desk', x: null, y: null, rotation: null }).run();
  database
    .insert(schema.wallpaperDrawings)
    .values({ id: 'drawing-1', pixels: '1'.repeat(256), createdAt: 1 })
    .run();
  updateRoomPreferences(context, { catName: '치즈', wallpaperId: 'drawing-1' });
  database.insert(schema.invoices).values({ number: '20270217-01', issueDate: '2027-02-17' }).run();
  database
    .insert(schema.invoiceSenders)
    .values({
      id: 1,
      name: '김하늘',
      bankName: '국민',
      accountNumber: '0012',
      accountHolder: '김하늘',
      contact: '',
      businessNumber: '',
    })
    .run();
}
