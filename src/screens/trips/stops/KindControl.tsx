import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { STOP_KINDS, type StopKind } from '../../../domain/model/trip';

interface KindControlProps {
  value: StopKind;
  onChange: (kind: StopKind) => void;
}

export function KindControl({ value, onChange }: KindControlProps) {
  const { t } = useTranslation('trips');
  return (
    <SegmentedControl
      label={t('stop.kind')}
      options={STOP_KINDS.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}
