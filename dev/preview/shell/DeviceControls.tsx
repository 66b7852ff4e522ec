import { addDays, set } from 'date-fns';
import { useReducer, useState } from 'react';

import type { PreviewControls } from '../controls';
import type { DeviceSettings } from '../options';
import { Select } from './Select';

const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'] as const;
const TEXT_SCALES = [1, 1.3, 2];
/** The development server expands this short link itself. */
const SAMPLE_LINK = 'https://maps.app.goo.gl/SampleCafe1';

function getOffsetToNextMorning(clockOffsetMs: number): number {
  const nextDay = addDays(Date.now() + clockOffsetMs, 1);
  return set(nextDay, { hours: 10, minutes: 0, seconds: 1 }).getTime() - Date.now();
}

function formatClock(clockOffsetMs: number): string {
  const now = new Date(Date.now() + clockOffsetMs);
  return now.toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' });
}

export function DeviceControls({ controls }: { controls: PreviewControls }) {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const [link, setLink] = useState(SAMPLE_LINK);
  const settings = controls.getSettings();

  /** Settings change while the app is in the background, as they do on a phone. */
  function updateSettings(changes: Partial<DeviceSettings>) {
    controls.updateSettings(changes);
    controls.returnToForeground();
    requestRender();
  }

  return (
    <>
      <section>
        <label>
          Airplane mode
          <input
            type="checkbox"
            checked={!settings.isOnline}
            onChange={({ target }) => updateSettings({ isOnline: !target.checked })}
          />
        </label>
        <label>
          Database writes fail
          <input
            type="checkbox"
            checked={settings.areWritesFailing}
            onChange={({ target }) => updateSettings({ areWritesFailing: target.checked })}
          />
        </label>
        <Select
          label="Location permission"
          value={settings.locationPermission}
          options={PERMISSION_STATUSES}
          onChange={(locationPermission) => updateSettings({ locationPermission })}
        />
        <Select
          label="Notification permission"
          value={settings.notificationPermission}
          options={PERMISSION_STATUSES}
          onChange={(notificationPermission) => updateSettings({ notificationPermission })}
        />
        <Select
          label="Text scale"
          value={settings.textScale}
          options={TEXT_SCALES}
          onChange={(textScale) => updateSettings({ textScale })}
        />
      </section>
      <section>
        <h2>Clock: {formatClock(settings.clockOffsetMs)}</h2>
        <div className="actions">
          <button
            onClick={() =>
              updateSettings({ clockOffsetMs: getOffsetToNextMorning(settings.clockOffsetMs) })
            }
          >
            Next day, 10:00
          </button>
          <button onClick={() => updateSettings({ clockOffsetMs: 0 })}>Real time</button>
        </div>
      </section>
      <section>
        <h2>Link from another app</h2>
        <input aria-label="Link" value={link} onChange={({ target }) => setLink(target.value)} />
        <div className="actions">
          <button onClick={() => updateSettings({ clipboardText: link })}>Copy to clipboard</button>
          <button onClick={() => controls.shareText(link)}>Share to Pinfolio</button>
        </div>
      </section>
    </>
  );
}
