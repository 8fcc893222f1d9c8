import { useState } from 'react';

import type { PreviewOptions } from './previewOptions';
import { COLORS_BY_SCHEME } from '../../src/ui/theme/colors';

const SELECT_CONTROLS = [
  { name: 'language', label: 'Device language', values: ['ko', 'en'] },
  { name: 'theme', label: 'Device theme', values: ['light', 'dark'] },
  { name: 'textSize', label: 'Text size', values: ['default', 'large'] },
  { name: 'calendarPermission', label: 'Calendar permission', values: ['undetermined', 'granted', 'denied'] },
  { name: 'notificationPermission', label: 'Notification permission', values: ['granted', 'denied'] },
  { name: 'storage', label: 'Storage', values: ['working', 'full', 'unreadable'] },
] as const;

/** Shows the app at phone size in a frame, beside controls that reload the frame with other options. */
export function Workbench({ initialOptions }: { initialOptions: PreviewOptions }) {
  const [options, setOptions] = useState(initialOptions);
  const [frame, setFrame] = useState({ loadCount: 0, url: createFrameUrl({ data: initialOptions.data }) });

  function applyOptions(changes: Partial<PreviewOptions>) {
    setOptions({ ...options, ...changes });
    setFrame({ loadCount: frame.loadCount + 1, url: createFrameUrl(changes) });
  }

  return (
    <main className="workbench">
      <div className="phone" style={{ background: COLORS_BY_SCHEME[options.theme].background }}>
        <iframe key={frame.loadCount} title="Payday Cat" src={frame.url} />
      </div>
      <aside className="controls">
        <h1>Payday Cat</h1>
        <p>A browser preview of the phone app. The device is simulated.</p>
        <button onClick={() => applyOptions({ data: 'sample', calendarPermission: 'granted' })}>
          Load sample data
        </button>
        <button onClick={() => applyOptions({ data: 'empty', calendarPermission: 'undetermined' })}>
          Reset to a fresh install
        </button>
        <a href="/?view=widgets" target="_blank">
          Widget gallery
        </a>
        <label>
          Clock (empty for the real time)
          <input
            type="datetime-local"
            value={options.now}
            onChange={({ target }) => applyOptions({ now: target.value })}
          />
        </label>
        {SELECT_CONTROLS.map(({ name, label, values }) => (
          <label key={name}>
            {label}
            <select value={options[name]} onChange={({ target }) => applyOptions({ [name]: target.value })}>
              {values.map((value) => (
                <option key={value}>{value}</option>
              ))}
            </select>
          </label>
        ))}
      </aside>
    </main>
  );
}

function createFrameUrl(options: Partial<PreviewOptions>): string {
  const url = new URL(location.href);
  for (const [name, value] of Object.entries(options)) {
    if (value !== undefined) url.searchParams.set(name, value);
  }
  return url.href;
}
