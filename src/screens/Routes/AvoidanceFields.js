import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { GroupLabel } from '../../components/GroupLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { WrapRow } from '../../components/WrapRow';
import { toggleAvoidedFeature } from '../../domain/avoidance';
import {
  AVOIDABLE_FEATURES,
  SHORT_STRUCTURE_LENGTH_M,
  isStructure,
} from '../../domain/routeFeatures';
import { convertSpeed, listTopSpeedsKph } from '../../domain/units';
import { useUnitFormats } from '../../hooks/useUnitFormats';
import { createStylesHook } from '../../theme';
import { FEATURE_ICONS } from './featureIcons';

const ANY_SPEED = 'any';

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
  const { unitSystem, formatLength } = useUnitFormats();
  const speedLabel = t('avoidance.topSpeed', { unit: t(`units.${unitSystem.speedUnitName}`) });
  const speedOptions = [
    { value: ANY_SPEED, label: t('avoidance.anySpeed') },
    ...listTopSpeedsKph(unitSystem).map(value => ({
      value,
      label: convertSpeed(value, unitSystem).value,
    })),
  ];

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
      <View style={styles.speeds}>
        <GroupLabel title={speedLabel} />
        <SegmentedControl
          label={speedLabel}
          options={speedOptions}
          value={avoidance.maxSpeedKph ?? ANY_SPEED}
          onChange={value =>
            onChange({ ...avoidance, maxSpeedKph: value === ANY_SPEED ? undefined : value })
          }
        />
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  switchRow: { paddingHorizontal: 0, paddingBottom: 0 },
  speeds: { gap: spacing.xs, marginBottom: spacing.xs },
}));
