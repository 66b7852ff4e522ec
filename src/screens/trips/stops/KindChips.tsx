import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/Chip';
import { STOP_KINDS, type StopKind } from '../../../domain/model/trip';

export function KindChips({
  value,
  onChange,
}: {
  value: StopKind;
  onChange: (kind: StopKind) => void;
}) {
  const { t } = useTranslation('trips');
  return (
    <ChipRow role="radiogroup" label={t('stop.kind')} isWrapping>
      {STOP_KINDS.map((kind) => (
        <Chip
          key={kind}
          role="radio"
          label={t(`kinds.${kind}`)}
          isSelected={kind === value}
          onPress={() => kind !== value && onChange(kind)}
        />
      ))}
    </ChipRow>
  );
}
