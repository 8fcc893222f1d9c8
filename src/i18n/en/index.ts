import { attachments } from './attachments';
import { backup } from './backup';
import { calendar } from './calendar';
import { common } from './common';
import { dates } from './dates';
import { deposits } from './deposits';
import { deviceCalendar } from './deviceCalendar';
import { income } from './income';
import { invoices } from './invoices';
import { jobEditor } from './jobEditor';
import { jobList } from './jobList';
import { payments } from './payments';
import { reminders } from './reminders';
import { room } from './room';
import { settings } from './settings';
import { shell } from './shell';
import { widgets } from './widgets';

export const englishStrings = {
  attachments,
  backup,
  calendar,
  common,
  dates,
  deposits,
  deviceCalendar,
  income,
  invoices,
  jobEditor,
  jobList,
  payments,
  reminders,
  room,
  settings,
  shell,
  widgets,
};
