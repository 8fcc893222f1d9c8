import { getLocalization } from '../../src/i18n/localization';
import type { App } from '../support/App';
import { downloadFile, pickFiles, type TestFile } from '../support/files';

export class BackupPage {
  constructor(
    private readonly app: App,
    private readonly t = getLocalization('en').t,
  ) {}

  async exportBackup(): Promise<TestFile> {
    const backup = await downloadFile(this.app, this.t('backup.export.action'));
    await this.app.tapButton(this.t('backup.export.saved'));
    return backup;
  }

  async pickBackup(backup: TestFile) {
    await pickFiles(this.app, this.t('backup.import.action'), backup);
  }

  async confirmImport() {
    await this.app.tapButton(this.t('backup.import.confirm'));
    await this.app.page.getByText(this.t('backup.import.done')).waitFor();
  }

  async clearAllData() {
    await this.app.tapButton(this.t('backup.clear.action'));
    await this.app.tapButton(this.t('backup.clear.skipBackup'));
    await this.app.tapButton(this.t('backup.clear.confirm'));
  }
}
