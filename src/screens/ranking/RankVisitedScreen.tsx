import { Header } from '../../components/Header';

export function RankVisitedScreen() {
  return <Header title="RankVisited" hasBackButton />;
}
