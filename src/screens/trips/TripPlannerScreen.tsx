import { Header } from '../../components/Header';

export function TripPlannerScreen() {
  return <Header title="TripPlanner" hasBackButton />;
}
