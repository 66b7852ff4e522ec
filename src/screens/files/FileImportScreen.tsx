import { Header } from '../../components/Header';

export function FileImportScreen() {
  return <Header title="FileImport" hasBackButton />;
}
