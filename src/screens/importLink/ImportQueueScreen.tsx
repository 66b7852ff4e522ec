import { Header } from '../../components/Header';

export function ImportQueueScreen() {
  return <Header title="ImportQueue" hasBackButton />;
}
