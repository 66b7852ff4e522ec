import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAppSelector } from '../../store/hooks';
import { selectSettingsAlert } from '../../store/session/sessionSelectors';
import { radius } from '../../styles/tokens';

const DOT_SIZE = 14;

/** Shows a dot while Settings has a sync problem or an invite for the user. */
export function SettingsButton() {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const navigation = useNavigation();
  const alert = useAppSelector(selectSettingsAlert);
  return (
    <View>
      <IconButton
        variant="floating"
        icon="settings-outline"
        label={t('settings')}
        onPress={() => navigation.navigate('Settings')}
      />
      {alert && (
        <View accessible role="img" aria-label={t(`settingsAlerts.${alert}`)} style={styles.dot} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.surface,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
}));
