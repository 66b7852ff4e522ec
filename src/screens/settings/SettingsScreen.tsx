import { Header } from '../../components/Header';

export function SettingsScreen() {
  return <Header title="Settings" hasBackButton />;
}
