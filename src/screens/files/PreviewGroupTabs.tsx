import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { StatisticTile } from '../../components/StatisticTile';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { radius, spacing } from '../../styles/tokens';
import { PREVIEW_GROUPS, type PreviewGroup, type RowsByGroup } from './previewGroups';

const GROUP_ICONS: Record<PreviewGroup, IconName> = {
  new: 'sparkles',
  unlocated: 'help-circle',
  duplicate: 'copy',
  skipped: 'remove-circle',
};

interface PreviewGroupTabsProps {
  rowsByGroup: RowsByGroup;
  selectedGroup: PreviewGroup;
  onSelect: (group: PreviewGroup) => void;
}

export function PreviewGroupTabs({ rowsByGroup, selectedGroup, onSelect }: PreviewGroupTabsProps) {
  const { t } = useTranslation('files');
  const styles = useStyles();
  return (
    <Card role="tablist" aria-label={t('preview.groupsLabel')} style={styles.card}>
      {PREVIEW_GROUPS.map((group) => {
        const label = t(`preview.groups.${group}`);
        const rowCount = rowsByGroup[group].length;
        return (
          <PressableScale
            key={group}
            role="tab"
            aria-label={`${label}: ${rowCount}`}
            aria-selected={group === selectedGroup}
            onPress={() => onSelect(group)}
            style={[styles.tab, group === selectedGroup && styles.selectedTab]}
          >
            <View aria-hidden style={styles.tile}>
              <StatisticTile icon={GROUP_ICONS[group]} value={rowCount} label={label} />
            </View>
          </PressableScale>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', padding: spacing.xs },
  tab: {
    flex: 1,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
  selectedTab: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  tile: { flexDirection: 'row' },
}));
