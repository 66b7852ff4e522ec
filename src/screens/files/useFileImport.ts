import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useToast } from '../../contexts/FeedbackContext';
import type { ImportOptions, ImportPlan } from '../../domain/import/planImport';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { importPlaces, undoImport, type ImportBatch } from '../../store/files/importPlaces';
import { previewFile, type FilePreview } from '../../store/files/previewFile';
import type { TaskControls } from '../../store/files/runTask';
import { useAppDispatch } from '../../store/hooks';

const DEFAULT_OPTIONS: ImportOptions = {
  status: 'wishlist',
  isPrivate: false,
  savesApproximatePins: true,
};

type ImportStep =
  | { kind: 'start' }
  | { kind: 'failed'; error: unknown }
  | FilePreview
  | { kind: 'imported'; fileName: string; batch: ImportBatch };

export interface RunningTask {
  phase: 'reading' | 'writing';
  fileName: string;
  progress: number;
}

/** The steps of a file import. While `task` runs, `step` is the one that cancelling returns to. */
export function useFileImport() {
  const { t } = useTranslation('files');
  const { files, haptics } = useAdapters();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const showToast = useToast();
  const [step, setStep] = useState<ImportStep>({ kind: 'start' });
  const [task, setTask] = useState<RunningTask | null>(null);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runStep(
    phase: RunningTask['phase'],
    fileName: string,
    getNextStep: (controls: TaskControls) => Promise<ImportStep>,
  ): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (progress: number) => setTask({ phase, fileName, progress });
    onProgress(0);
    try {
      setStep(await getNextStep({ signal, onProgress }));
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      controllerRef.current = null;
      setTask(null);
    }
  }

  async function readFile(): Promise<void> {
    const file = await files.pickFile();
    if (file)
      await runStep('reading', file.name, (controls) => dispatch(previewFile(file, controls)));
  }

  function pickFile(): void {
    readFile().catch((error: unknown) => {
      haptics.play('error');
      setStep({ kind: 'failed', error });
    });
  }

  function confirmImport(fileName: string, plan: ImportPlan): void {
    runAction(() =>
      runStep('writing', fileName, async (controls) => {
        const batch = await dispatch(importPlaces(plan, options, controls));
        haptics.play('success');
        return { kind: 'imported', fileName, batch };
      }),
    );
  }

  function undoBatch(batch: ImportBatch): void {
    runAction(() => {
      dispatch(undoImport(batch));
      setStep({ kind: 'start' });
      showToast({ message: t('result.undone') });
    });
  }

  return {
    step,
    task,
    options,
    setOptions,
    pickFile,
    confirmImport,
    undoBatch,
    cancelTask: () => controllerRef.current?.abort(),
  };
}
