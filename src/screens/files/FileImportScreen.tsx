import type { StackScreenProps } from '../../navigation/routes';
import { ImportFailure } from './ImportFailure';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { ImportStart } from './ImportStart';
import { RestorePreview } from './RestorePreview';
import { RestoreStart } from './RestoreStart';
import { useFileImport } from './useFileImport';

export function FileImportScreen({ navigation, route }: StackScreenProps<'FileImport'>) {
  const { step, task, options, setOptions, pickFile, confirmImport, undoBatch, cancelTask } =
    useFileImport();
  const openMap = () => navigation.popTo('Tabs', { screen: 'Map' });

  if (task) return <ImportProgress task={task} onCancel={cancelTask} />;

  switch (step.kind) {
    case 'start':
      return route.params?.isRestore ? (
        <RestoreStart onPickFile={pickFile} />
      ) : (
        <ImportStart onPickFile={pickFile} />
      );
    case 'failed':
      return <ImportFailure error={step.error} onPickFile={pickFile} />;
    case 'places':
      return (
        <ImportPreview
          fileName={step.fileName}
          plan={step.plan}
          options={options}
          onChangeOptions={setOptions}
          onConfirm={() => confirmImport(step.fileName, step.plan)}
          onPickFile={pickFile}
        />
      );
    case 'backup':
      return <RestorePreview backup={step.backup} onRestored={openMap} onPickFile={pickFile} />;
    case 'imported':
      return (
        <ImportResult
          fileName={step.fileName}
          batch={step.batch}
          onUndo={() => undoBatch(step.batch)}
          onOpenMap={openMap}
        />
      );
  }
}
