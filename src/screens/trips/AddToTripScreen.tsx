import { Header } from '../../components/Header';

export function AddToTripScreen() {
  return <Header title="AddToTrip" hasBackButton />;
}
