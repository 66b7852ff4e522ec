import type { OutgoingFile, PickedFile } from '../../src/adapters/types';

export function createFakeFiles() {
  const sharedFiles: OutgoingFile[] = [];
  const sharedTexts: string[] = [];
  const sharedImageNames: string[] = [];
  let fileToPick: PickedFile | null = null;
  return {
    sharedFiles,
    sharedTexts,
    sharedImageNames,
    /** Until this is called, the simulated user cancels the picker. */
    setFileToPick(name: string, bytes: Uint8Array) {
      fileToPick = { name, byteLength: bytes.length, readBytes: () => Promise.resolve(bytes) };
    },
    pickFile: () => Promise.resolve(fileToPick),
    shareFile: (file: OutgoingFile) => Promise.resolve(void sharedFiles.push(file)),
    shareText: (text: string) => Promise.resolve(void sharedTexts.push(text)),
    shareViewAsImage: (_view: unknown, fileName: string) =>
      Promise.resolve(void sharedImageNames.push(fileName)),
  };
}
