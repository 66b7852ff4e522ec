import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { spacing } from '../../styles/tokens';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 10;

interface ExpandableCardProps<Item> {
  label: string;
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
}

/** Shows the first few rows, and a further page on each press. */
export function ExpandableCard<Item>({ label, items, renderItem }: ExpandableCardProps<Item>) {
  const { t } = useTranslation('place');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - rowCount;
  return (
    <Card role="group" aria-label={label} style={styles.card}>
      {items.slice(0, rowCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          label={t('details.showMore', { count: Math.min(hiddenCount, PAGE_ROW_COUNT) })}
          variant="text"
          size="compact"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 14 },
  button: { marginVertical: -spacing.sm },
});
