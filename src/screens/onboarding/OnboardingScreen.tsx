import { Header } from '../../components/Header';

export function OnboardingScreen() {
  return <Header title="Onboarding" hasBackButton />;
}
