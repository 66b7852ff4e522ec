import { Header } from '../../components/Header';

export function PlaceDetailsScreen() {
  return <Header title="PlaceDetails" hasBackButton />;
}
