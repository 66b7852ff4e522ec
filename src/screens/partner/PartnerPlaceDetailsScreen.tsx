import { Header } from '../../components/Header';

export function PartnerPlaceDetailsScreen() {
  return <Header title="PartnerPlaceDetails" hasBackButton />;
}
