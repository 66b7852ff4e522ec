import { Header } from '../../components/Header';

export function DateReviewScreen() {
  return <Header title="DateReview" hasBackButton />;
}
