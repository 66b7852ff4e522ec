import { Header } from '../../components/Header';

export function SignInScreen() {
  return <Header title="SignIn" hasBackButton />;
}
