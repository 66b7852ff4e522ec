import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Category } from '../domain/model/place';
import { CATEGORY_ICONS } from '../styles/categories';
import { radius, spacing } from '../styles/tokens';
import { Button, type ButtonAction } from './Button';
import { BrandCover, CategoryCover } from './Cover';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ILLUSTRATION_SIZE = 164;
const COMPACT_ILLUSTRATION_SIZE = 96;
/** In a shorter window, the full illustration would push the action out of view. */
const MIN_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Defaults to the icon of `category`. */
  icon?: IconName;
  /** Colors the illustration; without it, the brand gradient does. */
  category?: Category;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** A smaller illustration, for a state that shares the screen with other content. */
  isCompact?: boolean;
}

export function EmptyState({
  title,
  message,
  category,
  icon = CATEGORY_ICONS[category ?? 'Other'],
  action,
  secondaryAction,
  isCompact = false,
}: EmptyStateProps) {
  const isWindowShort = useWindowDimensions().height < MIN_WINDOW_HEIGHT;
  const size = isCompact || isWindowShort ? COMPACT_ILLUSTRATION_SIZE : ILLUSTRATION_SIZE;
  const illustrationStyle = [styles.illustration, { width: size, height: size }];
  const iconSize = Math.round(size * 0.38);
  return (
    <View style={[styles.container, isWindowShort && styles.shortContainer]}>
      {category ? (
        <CategoryCover category={category} seed={category} style={illustrationStyle}>
          <Icon name={icon} size={iconSize} color="onCover" />
        </CategoryCover>
      ) : (
        <BrandCover seed={icon} style={illustrationStyle}>
          <Icon name={icon} size={iconSize} color="onHeader" />
        </BrandCover>
      )}
      <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </View>
  );
}

interface ErrorStateProps extends Pick<EmptyStateProps, 'icon' | 'secondaryAction' | 'isCompact'> {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, icon = 'warning', onRetry, ...props }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      title={title ?? t('errors.title')}
      icon={icon}
      action={{ label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  shortContainer: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  illustration: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
    borderRadius: radius.pill,
  },
  action: { marginTop: spacing.md },
});
