import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { generateNativeProjects, PLATFORMS } from './expoCommands';
import { buildProductionRuntime } from './productionRuntime';
import { listRenderErrors, readRendererSupport } from './rendererSupport';
import { createFakeClock } from '../../dev/fakes/clock';
import { createFakeDeviceCalendar } from '../../dev/fakes/deviceCalendar';
import { createFakeSqlite } from '../../dev/fakes/sqlite';
import { createFakeSystem } from '../../dev/fakes/system';
import { loadSampleData } from '../../dev/sampleData/loadSampleData';
import { loadGalleryData, type GalleryState } from '../../dev/widgetGallery/loadGalleryData';
import { listTexts } from '../../dev/widgetGallery/viewTree';
import { createRenderRequest, listWidgetVariants } from '../../dev/widgetGallery/widgetHost';
import type { Language } from '../../src/domain/language';
import type { WidgetPlatform } from '../../src/widgetLayouts/widgetCatalog';

const DATA_SETS = ['empty', 'sample', 'crowded'] as const;
const OPEN_APP_PATTERN = /Open the app|앱을 열어 주세요/;

/** Renders every widget in the production runtime, in each size, state, language and colour scheme. */
export async function checkWidgets(outputDirectory: string): Promise<void> {
  const stateLists = await Promise.all(
    DATA_SETS.flatMap((dataSet) => [loadStates(dataSet, 'en'), loadStates(dataSet, 'ko')]),
  );
  generateNativeProjects(outputDirectory);
  for (const platform of PLATFORMS) checkPlatform(platform, stateLists.flat(), outputDirectory);
}

async function loadStates(dataSet: (typeof DATA_SETS)[number], language: Language): Promise<GalleryState[]> {
  const services = {
    // Fourteen days later it is May 2027, whose grid has six weeks.
    clock: createFakeClock('2027-04-17T09:41', 'Asia/Seoul'),
    deviceCalendar: createFakeDeviceCalendar(),
    generateId: randomUUID,
    sqlite: createFakeSqlite(),
    system: createFakeSystem(language, 'light'),
  };
  if (dataSet !== 'empty') await loadSampleData(services, dataSet);
  const { states } = await loadGalleryData(services);
  return states.map((state) => ({ ...state, label: `${dataSet} data, ${language}, ${state.label}` }));
}

function checkPlatform(platform: WidgetPlatform, states: GalleryState[], outputDirectory: string): void {
  const renderLayout = buildProductionRuntime(platform, outputDirectory);
  const support = readRendererSupport(platform);
  const cases = listWidgetVariants(platform).flatMap((variant) =>
    states.flatMap((state) =>
      (['light', 'dark'] as const).map((colorScheme) => ({ ...state, variant, colorScheme })),
    ),
  );

  for (const { variant, label, snapshot, timestamp, colorScheme } of cases) {
    const caseName = `${platform} ${variant.definition.name} ${variant.family} (${label}, ${colorScheme})`;
    const root = renderLayout(createRenderRequest(variant, snapshot, timestamp, colorScheme));
    const errors = listRenderErrors(root, support);
    const text = listTexts(root).join(' ');
    const isFallbackExpected = snapshot === null || timestamp >= snapshot.expiresAt;

    assert.equal(errors.length, 0, `${caseName}: ${errors.join('; ')}`);
    assert.equal(OPEN_APP_PATTERN.test(text), isFallbackExpected, `${caseName} shows "${text}"`);
  }
  console.log(`${platform} widgets: ${cases.length} view trees use only what the native renderer supports`);
}
