import { Header } from '../../components/Header';

export function JournalScreen() {
  return <Header title="Journal" />;
}
