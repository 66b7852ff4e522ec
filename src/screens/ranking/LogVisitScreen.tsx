import { Header } from '../../components/Header';

export function LogVisitScreen() {
  return <Header title="LogVisit" hasBackButton />;
}
