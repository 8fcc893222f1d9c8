import { clear } from 'idb-keyval';
import type { ReactElement } from 'react';

import type { PreviewOptions } from './previewOptions';
import { Workbench } from './Workbench';
import { Root } from '../../src/Root';
import { ColorSchemeContext } from '../../src/ui/theme/useColors';
import { createBrowserServices } from '../browser/createBrowserServices';
import { FakeDialogHost } from '../fakes/FakeDialogHost';
import { failCommits, failStatements } from '../fakes/sqlite';
import { loadSampleData } from '../sampleData/loadSampleData';
import { WidgetGallery } from '../widgetGallery/WidgetGallery';

const MIN_WORKBENCH_WIDTH = 760;

/** Returns the workbench on a wide window. Otherwise it prepares the simulated device and returns the app. */
export async function createPreview(options: PreviewOptions): Promise<ReactElement> {
  if (options.view === 'app' && window.innerWidth >= MIN_WORKBENCH_WIDTH) {
    return <Workbench initialOptions={options} />;
  }

  document.documentElement.dataset.textSize = options.textSize;
  if (options.data) await clear();
  const services = await createBrowserServices(options);
  if (options.data && options.data !== 'empty') await loadSampleData(services, options.data);
  if (options.storage === 'full') failCommits(services.sqlite);
  if (options.storage === 'unreadable') failStatements(services.sqlite);

  if (options.view === 'widgets') return <WidgetGallery services={services} />;
  return (
    <ColorSchemeContext value={options.theme}>
      <Root services={services} />
      <FakeDialogHost dialogs={services.dialogs} />
    </ColorSchemeContext>
  );
}
