import { Header } from '../../components/Header';

export function ExportScreen() {
  return <Header title="Export" hasBackButton />;
}
