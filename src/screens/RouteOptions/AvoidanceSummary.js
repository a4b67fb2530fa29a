import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { isStructure } from '../../domain/routeFeatures';
import { useUnitFormats } from '../../hooks/useUnitFormats';

/** Names the avoid options of the search. Renders nothing when it had none. */
export function AvoidanceSummary({
  avoidance: { avoidedFeatures, minAvoidedLengthM, maxSpeedKph },
}) {
  const { t } = useTranslation('routes');
  const { formatSpeed, formatLength } = useUnitFormats();
  const names = avoidedFeatures.map(type => {
    const name = t(`features.${type}.plural`);
    return minAvoidedLengthM && isStructure(type)
      ? t('avoidance.overLength', { name, length: formatLength(minAvoidedLengthM) })
      : name;
  });
  if (maxSpeedKph) {
    names.push(t('options.overSpeed', { speed: formatSpeed(maxSpeedKph) }));
  }

  if (names.length === 0) {
    return null;
  }
  return (
    <AppText variant="caption" color="textSecondary" style={styles.summary}>
      {t('avoidance.summary', {
        count: names.length,
        names: names.slice(0, -1).join(', ').toLowerCase(),
        lastName: names.at(-1).toLowerCase(),
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: 10 },
});
