import { useState } from 'react';

import type { PreviewControls } from '../controls';
import { DEMO_EMAIL, fetchSignInCode } from '../signInCode';

/** Shows what would leave the app on a phone: mail, notifications, links and shared text. */
export function Tray({ controls }: { controls: PreviewControls }) {
  const [email, setEmail] = useState(DEMO_EMAIL);
  const [mailStatus, setMailStatus] = useState('');
  const notifications = controls.getDeliveredNotifications();
  const openedUrl = controls.getOpenedUrls().at(-1);
  const sharedText = controls.getSharedTexts().at(-1);

  function showSignInCode() {
    fetchSignInCode(email).then(
      (code) => setMailStatus(code ?? 'No code was sent to this address.'),
      () => setMailStatus('The development server is not running.'),
    );
  }

  return (
    <>
      <section>
        <h2>Mail</h2>
        <input
          aria-label="Mailbox"
          value={email}
          onChange={({ target }) => setEmail(target.value)}
        />
        <div className="actions">
          <button onClick={showSignInCode}>Show sign-in code</button>
          <output>{mailStatus}</output>
        </div>
      </section>
      <section>
        <h2>Notifications</h2>
        {notifications.length === 0 && <p>None delivered.</p>}
        {notifications.map(({ id, title, body }) => (
          <button key={id} onClick={() => controls.tapNotification(id)}>
            <strong>{title}</strong> {body}
          </button>
        ))}
      </section>
      {(openedUrl ?? sharedText) && (
        <section>
          <h2>Sent to other apps</h2>
          {openedUrl && <p>{openedUrl}</p>}
          {sharedText && <p>{sharedText}</p>}
        </section>
      )}
    </>
  );
}
