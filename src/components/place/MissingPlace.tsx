import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';
import { Header } from '../Header';
import { Screen } from '../Screen';

/** Shown when a place disappears while its screen is open. The texts default to a deletion. */
export function MissingPlace({ title, message }: { title?: string; message?: string }) {
  const { t } = useTranslation(['place', 'common']);
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={t('missing.header')} hasBackButton />}>
      <EmptyState
        title={title ?? t('missing.title')}
        message={message ?? t('missing.message')}
        action={{ label: t('common:actions.close'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
