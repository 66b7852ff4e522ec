import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

/** Shown when sync deletes the visit or its place while the form is open. */
export function MissingVisit({ title }: { title: string }) {
  const { t } = useTranslation(['ranking', 'common']);
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={title} hasBackButton />}>
      <EmptyState
        title={t('visit.missingTitle')}
        message={t('visit.missingMessage')}
        action={{ label: t('common:actions.close'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
