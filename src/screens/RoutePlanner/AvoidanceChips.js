import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { GroupLabel } from '../../components/GroupLabel';
import { Sheet } from '../../components/Sheet/Sheet';
import { WrapRow } from '../../components/WrapRow';
import { useUnitFormats } from '../../hooks/useUnitFormats';
import { AvoidanceFields, AvoidedFeatureChip } from '../Routes/AvoidanceFields';

const ALWAYS_VISIBLE_TYPES = ['highway', 'bridge'];

/** The common avoid options and every active one, with the rest in a sheet. */
export function AvoidanceChips({ avoidance, onChange }) {
  const { t } = useTranslation('routes');
  const { formatSpeed } = useUnitFormats();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const visibleTypes = [...new Set([...ALWAYS_VISIBLE_TYPES, ...avoidance.avoidedFeatures])];
  const handleClose = () => setIsSheetOpen(false);

  return (
    <>
      <GroupLabel title={t('avoidance.label')} />
      <WrapRow>
        {visibleTypes.map(type => (
          <AvoidedFeatureChip key={type} type={type} avoidance={avoidance} onChange={onChange} />
        ))}
        {avoidance.maxSpeedKph ? (
          <Chip
            role="checkbox"
            isSelected
            icon={Gauge}
            label={t('avoidance.overSpeed', { speed: formatSpeed(avoidance.maxSpeedKph) })}
            onPress={() => onChange({ ...avoidance, maxSpeedKph: undefined })}
          />
        ) : null}
        <Chip
          icon={Ellipsis}
          label={t('avoidance.more')}
          aria-label={t('avoidance.moreLabel')}
          onPress={() => setIsSheetOpen(true)}
        />
      </WrapRow>
      {isSheetOpen ? (
        <Sheet title={t('avoidance.label')} message={t('avoidance.message')} onClose={handleClose}>
          <AvoidanceFields avoidance={avoidance} onChange={onChange} />
          <Button label={t('common:actions.done')} onPress={handleClose} />
        </Sheet>
      ) : null}
    </>
  );
}
