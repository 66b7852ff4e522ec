import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { radius, spacing } from '../styles/tokens';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

/** Below this text width, the action moves to its own line. */
const MIN_TEXT_WIDTH = 165;
/** The text takes nearly all spare width, so the action only stretches on a line of its own. */
const CONTENT_FLEX_GROW = 1000;

interface NoticeProps {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

/** An inline banner for a prompt, a limitation or an error. */
export function Notice({
  title,
  message,
  tone = 'primary',
  icon = tone === 'error' ? 'alert-circle' : 'information-circle',
  action,
  style,
}: NoticeProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { background, foreground } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <View style={[styles.content, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Icon name={icon} size={22} color={foreground} />
        <View style={styles.texts}>
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          <Text variant="caption" color={title ? foreground : 'text'}>
            {message}
          </Text>
        </View>
      </View>
      {action && <Button {...action} size="compact" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  content: {
    flexGrow: CONTENT_FLEX_GROW,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  action: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
