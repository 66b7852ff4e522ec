import { Header } from '../../components/Header';

export function PlaceFormScreen() {
  return <Header title="PlaceForm" hasBackButton />;
}
