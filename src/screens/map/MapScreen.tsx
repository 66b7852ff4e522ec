import { Header } from '../../components/Header';

export function MapScreen() {
  return <Header title="Map" />;
}
