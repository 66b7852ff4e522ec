/**
 * Cuts the page off from the API while the simulated phone is offline. Import this module first:
 * socket.io-client reads the global constructors when it loads.
 */
import { apiBaseUrl } from './options';

const openSockets = new Set<WebSocket>();
let isBlocked = false;

function isApiUrl(url: string | URL): boolean {
  return new URL(url, window.location.href).host === new URL(apiBaseUrl).host;
}

window.XMLHttpRequest = class extends XMLHttpRequest {
  private isApiRequest = false;

  override open(method: string, url: string | URL, isAsync = true) {
    this.isApiRequest = isApiUrl(url);
    super.open(method, url, isAsync);
  }

  override send(body?: XMLHttpRequestBodyInit | null) {
    if (!isBlocked || !this.isApiRequest) return super.send(body);
    setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
  }
};

window.WebSocket = class extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    if (!isApiUrl(url)) return;
    openSockets.add(this);
    this.addEventListener('close', () => openSockets.delete(this));
    if (isBlocked) this.close();
  }
};

export function setApiBlocked(nextIsBlocked: boolean): void {
  isBlocked = nextIsBlocked;
  if (isBlocked) openSockets.forEach((socket) => socket.close());
}
