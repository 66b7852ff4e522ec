import { useEffect, useRef, useState } from 'react';

import type { PreviewControls } from '../controls';
import { scenario, SCENARIOS } from '../options';
import { DeviceControls } from './DeviceControls';
import { Select } from './Select';
import { Tray } from './Tray';

const SCREEN_SIZES = {
  '320 × 568': { width: 320, height: 568 },
  '390 × 844': { width: 390, height: 844 },
  '430 × 932': { width: 430, height: 932 },
};
const SCREEN_SIZE_NAMES = Object.keys(SCREEN_SIZES) as (keyof typeof SCREEN_SIZES)[];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const POLL_INTERVAL_MS = 300;

export function Shell() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [sizeName, setSizeName] = useState<keyof typeof SCREEN_SIZES>('390 × 844');
  const [colorScheme, setColorScheme] = useState<(typeof COLOR_SCHEMES)[number]>('light');
  const [device, setDevice] = useState<{ controls?: PreviewControls }>({});
  const { controls } = device;

  // The frame's state changes outside React, so the panel renders again on an interval.
  useEffect(() => {
    const readControls = () => setDevice({ controls: frameRef.current?.contentWindow?.preview });
    const timer = setInterval(readControls, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const restartApp = () => frameRef.current?.contentWindow?.location.reload();

  return (
    <main className="shell">
      <div className="phone" style={SCREEN_SIZES[sizeName]}>
        <iframe
          ref={frameRef}
          title="Pinfolio"
          src={window.location.href}
          style={{ colorScheme }}
        />
      </div>
      <aside className="panel">
        <h1>Pinfolio preview</h1>
        <p>
          The phone app, with simulated device services. Hold the mouse on the map to add a place.
        </p>
        <section>
          <Select
            label="Scenario"
            value={scenario}
            options={SCENARIOS}
            onChange={(name) => window.location.assign(`?scenario=${name}`)}
          />
          <Select
            label="Screen"
            value={sizeName}
            options={SCREEN_SIZE_NAMES}
            onChange={setSizeName}
          />
          <Select
            label="System appearance"
            value={colorScheme}
            options={COLOR_SCHEMES}
            onChange={setColorScheme}
          />
          <div className="actions">
            <button onClick={restartApp}>Restart app</button>
            <button onClick={() => void controls?.eraseDevice().then(restartApp)}>
              Reset scenario
            </button>
          </div>
        </section>
        {controls && <DeviceControls controls={controls} />}
        {controls && <Tray controls={controls} />}
      </aside>
    </main>
  );
}
