import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { LOOP_DURATIONS_S, isNearDuration } from '../../domain/practiceLoops';
import { useUnitFormats } from '../../hooks/useUnitFormats';
import { createStylesHook } from '../../theme';
import { SearchProgress } from '../Routes/SearchProgress';
import { useSearchErrorMessage } from '../Routes/useSearchErrorMessage';
import { WaypointRow } from '../Routes/WaypointRow';

/** The title, start and length of a loop `request`, and the state of its `search`. */
export function LoopForm({ request, search, onDurationChange }) {
  const { origin, situation, targetDurationS, targetFeature } = request;
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const { formatDuration } = useUnitFormats();
  const subject = targetFeature
    ? t(`features.${targetFeature.type}.name`)
    : t(`common:situations.${situation}`);

  return (
    <>
      <View style={styles.titles}>
        <AppText variant="overline" color="textSecondary">
          {t('practice.overline', { subject })}
        </AppText>
        <AppText role="heading" variant="title">
          {targetFeature ? t('practice.featureTitle') : t(`practice.titles.${situation}`)}
        </AppText>
      </View>
      <Card isFlush style={styles.origin}>
        <WaypointRow kind="practiceOrigin" waypoint={origin} />
      </Card>
      <SegmentedControl
        label={t('practice.length')}
        options={LOOP_DURATIONS_S.map(value => ({ value, label: formatDuration(value) }))}
        value={targetDurationS}
        onChange={onDurationChange}
      />
      <SearchStatus request={request} search={search} />
      {situation === 'night' ? (
        <AppText variant="caption" color="textSecondary">
          {t('practice.lightingCaveat')}
        </AppText>
      ) : null}
    </>
  );
}

function SearchStatus({ request: { targetDurationS }, search }) {
  const { t } = useTranslation('routes');
  const { formatDuration } = useUnitFormats();
  const errorMessage = useSearchErrorMessage(search.error);

  if (search.isSearching) {
    return <SearchProgress label={t('practice.searching')} />;
  }
  if (errorMessage) {
    return (
      <Banner
        isAnnounced
        tone="notice"
        message={errorMessage}
        actionLabel={search.isRejected ? null : t('common:actions.retry')}
        onAction={search.retrySearch}
      />
    );
  }
  if (search.routes && !search.routes.some(route => isNearDuration(route, targetDurationS))) {
    return (
      <Banner
        message={t('practice.durationMismatch', { duration: formatDuration(targetDurationS) })}
      />
    );
  }
  return null;
}

const useStyles = createStylesHook(({ radii }) => ({
  titles: { gap: 2 },
  origin: { borderRadius: radii.row },
}));
