import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { GroupLabel } from '../../components/GroupLabel';
import { SwitchRow } from '../../components/SwitchRow';
import { WrapRow } from '../../components/WrapRow';
import { SHORT_STRUCTURE_LENGTH_M, toggleAvoidedFeature } from '../../domain/avoidance';
import { AVOIDABLE_FEATURES, isStructure } from '../../domain/routeFeatures';
import { listTopSpeedsKph } from '../../domain/units';
import { useUnitFormats } from '../../hooks/useUnitFormats';
import { createStylesHook } from '../../theme';
import { FEATURE_ICONS } from './featureIcons';

export function AvoidedFeatureChip({ type, avoidance, onChange }) {
  const { t } = useTranslation('routes');

  return (
    <Chip
      role="checkbox"
      icon={FEATURE_ICONS[type]}
      label={t(`features.${type}.plural`)}
      isSelected={avoidance.avoidedFeatures.includes(type)}
      onPress={() => onChange(toggleAvoidedFeature(avoidance, type))}
    />
  );
}

export function AvoidanceFields({ avoidance, onChange }) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const { unitSystem, formatLength, formatSpeed } = useUnitFormats();

  function handleAllowShortChange(isOn) {
    onChange({ ...avoidance, minAvoidedLengthM: isOn ? SHORT_STRUCTURE_LENGTH_M : undefined });
  }

  return (
    <>
      <WrapRow>
        {AVOIDABLE_FEATURES.map(type => (
          <AvoidedFeatureChip key={type} type={type} avoidance={avoidance} onChange={onChange} />
        ))}
      </WrapRow>
      {avoidance.avoidedFeatures.some(isStructure) ? (
        <SwitchRow
          title={t('avoidance.allowShort')}
          subtitle={t('avoidance.allowShortDetail', {
            length: formatLength(SHORT_STRUCTURE_LENGTH_M),
          })}
          isOn={Boolean(avoidance.minAvoidedLengthM)}
          onChange={handleAllowShortChange}
          style={styles.switchRow}
        />
      ) : null}
      <GroupLabel title={t('avoidance.topSpeed')} />
      <WrapRow role="radiogroup" aria-label={t('avoidance.topSpeed')} style={styles.speeds}>
        {[undefined, ...listTopSpeedsKph(unitSystem)].map(maxSpeedKph => (
          <Chip
            key={String(maxSpeedKph)}
            role="radio"
            label={maxSpeedKph ? formatSpeed(maxSpeedKph) : t('avoidance.anySpeed')}
            isSelected={maxSpeedKph === avoidance.maxSpeedKph}
            onPress={() => onChange({ ...avoidance, maxSpeedKph })}
          />
        ))}
      </WrapRow>
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  switchRow: { paddingHorizontal: 0, paddingBottom: 0 },
  speeds: { marginBottom: spacing.xs },
}));
