import { Header } from '../../components/Header';

export function DateIdeasScreen() {
  return <Header title="DateIdeas" />;
}
