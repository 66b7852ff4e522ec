import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../styles/tokens';
import { Button, type ButtonAction } from './Button';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({ title, action, style }: SectionTitleProps) {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button {...action} variant="text" size="compact" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  title: { flex: 1 },
  // The touch target extends beyond the row instead of making it taller.
  action: { marginVertical: -10, marginRight: -spacing.md },
});
