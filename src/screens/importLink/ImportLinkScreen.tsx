import { Header } from '../../components/Header';

export function ImportLinkScreen() {
  return <Header title="ImportLink" hasBackButton />;
}
