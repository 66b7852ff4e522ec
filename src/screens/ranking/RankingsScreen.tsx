import { Header } from '../../components/Header';

export function RankingsScreen() {
  return <Header title="Rankings" />;
}
