import { Header } from '../../components/Header';

export function PartnerLocationsScreen() {
  return <Header title="PartnerLocations" hasBackButton />;
}
