import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Tag } from '../../components/Tag';
import { WrapRow } from '../../components/WrapRow';
import { summarizeFeatures } from '../../domain/routeFeatures';
import { useUnitFormats } from '../../hooks/useUnitFormats';
import { selectProfile } from '../../store/selectors';
import { featureColors } from '../../theme/mapColors';
import { FEATURE_ICONS } from './featureIcons';
import { describeFeatureSummary } from './routeText';

/** One tag per type of feature. Those that match the user's situations come first and are tinted. */
export function FeatureTags({ route }) {
  const { t } = useTranslation('routes');
  const formats = useUnitFormats();
  const { situations } = useSelector(selectProfile);
  const summaries = summarizeFeatures(route, situations);

  return (
    <WrapRow style={styles.tags}>
      {summaries.map(summary => (
        <Tag
          key={summary.type}
          icon={FEATURE_ICONS[summary.type]}
          iconTint={featureColors[summary.type]}
          tone={summary.isRelevant ? 'accent' : 'neutral'}
          label={describeFeatureSummary(t, formats, summary)}
        />
      ))}
      {summaries.length === 0 ? (
        <Tag icon={FEATURE_ICONS.plain} label={t('features.plain.name')} />
      ) : null}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  tags: { gap: 6 },
});
