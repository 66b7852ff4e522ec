import { createEmitter } from './emitter';

export function createFakeClipboard() {
  const changes = createEmitter();
  let text = '';
  return {
    hasLink: () => Promise.resolve(/https?:\/\/|^geo:/i.test(text)),
    readText: () => Promise.resolve(text),
    subscribe: changes.subscribe,
    setText(nextText: string) {
      text = nextText;
      changes.emit();
    },
  };
}
