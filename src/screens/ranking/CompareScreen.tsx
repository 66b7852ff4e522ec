import { Header } from '../../components/Header';

export function CompareScreen() {
  return <Header title="Compare" hasBackButton />;
}
