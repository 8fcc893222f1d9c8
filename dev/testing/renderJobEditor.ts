import { screen } from '@testing-library/react-native';
import { desc, sql } from 'drizzle-orm';

import { findDialog, findSheet, renderApp } from './renderApp';
import { findJob } from '../../src/database/queries/jobs';
import { jobs } from '../../src/database/schema';

type ControlRole = 'button' | 'checkbox' | 'radio' | 'switch';
type ControlName = string | RegExp;

/** `renderApp` at `/job/new` by default, with short forms of the steps that the editor's tests repeat. */
export async function renderJobEditor(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ url: '/job/new', ...options });
  const { user, database } = app;

  return {
    ...app,
    async pressControl(name: ControlName, role: ControlRole = 'button') {
      await user.press(await screen.findByRole(role, { name }));
    },
    async pressInSheet(name: ControlName, role: ControlRole = 'button') {
      await user.press((await findSheet()).getByRole(role, { name }));
    },
    async pressInDialog(name: string) {
      await user.press((await findDialog()).getByRole('button', { name }));
    },
    async fillField(label: string, text: string) {
      await user.paste(await screen.findByLabelText(label), text);
    },
    /** The most recently created job comes first. */
    listStoredJobs() {
      const rows = database
        .select({ id: jobs.id })
        .from(jobs)
        .orderBy(desc(sql`rowid`))
        .all();
      return rows.map(({ id }) => findJob(database, id));
    },
  };
}
