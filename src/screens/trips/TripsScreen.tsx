import { Header } from '../../components/Header';

export function TripsScreen() {
  return <Header title="Trips" />;
}
