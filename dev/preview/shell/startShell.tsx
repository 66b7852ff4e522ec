import { createRoot } from 'react-dom/client';

import './shell.css';
import { Shell } from './Shell';

/** Shows the app in a phone-sized frame, beside the control panel. */
export function startShell(): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('index.html has no #root element.');
  createRoot(container).render(<Shell />);
}
