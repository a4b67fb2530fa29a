import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AccentedText } from '../components/AccentedText';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen/Screen';
import { TabHeader } from '../components/Screen/TabHeader';
import { useRouteSearch } from '../data/hooks/useRouteSearch';
import { NO_AVOIDANCE } from '../domain/avoidance';
import { findPlanError, listWaypoints } from '../domain/routePlan';
import { useIsOnline } from '../hooks/useIsOnline';
import { avoidanceChanged, selectPlan } from '../store/planner';
import { useTheme } from '../theme';
import { AvoidanceChips } from './RoutePlanner/AvoidanceChips';
import { RecentRoutes } from './RoutePlanner/RecentRoutes';
import { WaypointList } from './RoutePlanner/WaypointList';
import { PrivacyNotice } from './Routes/PrivacyNotice';
import { useSearchErrorMessage } from './Routes/useSearchErrorMessage';
import { WAYPOINT_ROW_HEIGHT } from './Routes/WaypointRow';

export function RoutePlannerScreen({ navigation }) {
  const { t } = useTranslation('routes');
  const dispatch = useDispatch();
  const { fontScale } = useTheme();
  const plan = useSelector(selectPlan);
  const isOnline = useIsOnline();
  const search = useRouteSearch(plan);
  const scrollRef = useRef(null);
  const [submission, setSubmission] = useState(null);
  const error = submission?.plan === plan ? (submission.error ?? search.error) : null;
  const message = useSearchErrorMessage(error);
  const errorRowIndex = listWaypoints(plan).findIndex(({ field }) => field === error?.field);
  const isFieldError = errorRowIndex !== -1;

  // With many stops or large text, the field at fault can be off the screen.
  useEffect(() => {
    if (errorRowIndex !== -1) {
      scrollRef.current.scrollTo({
        y: Math.max(0, errorRowIndex - 1) * WAYPOINT_ROW_HEIGHT * fontScale,
      });
    }
  }, [error, errorRowIndex, fontScale]);

  async function handleCompare() {
    const planError = findPlanError(plan);
    setSubmission({ plan, error: planError });
    const routes = planError ? undefined : await search.searchRoutes();
    if (routes && navigation.isFocused()) {
      navigation.navigate('RouteOptions', { routes });
      dispatch(avoidanceChanged(NO_AVOIDANCE));
    }
  }

  return (
    <Screen ref={scrollRef}>
      <TabHeader title={<AccentedText i18nKey="routes:planner.title" />} />
      <WaypointList plan={plan} errorField={error?.field} errorMessage={message} />
      <AvoidanceChips
        avoidance={plan.avoidance}
        onChange={avoidance => dispatch(avoidanceChanged(avoidance))}
      />
      {message && !isFieldError ? <Banner isAnnounced tone="notice" message={message} /> : null}
      {!isOnline && (!message || isFieldError) ? (
        <Banner tone="neutral" icon={WifiOff} message={t('errors.connection')} />
      ) : null}
      <Button label={t('planner.compare')} isLoading={search.isSearching} onPress={handleCompare} />
      <PrivacyNotice />
      <RecentRoutes />
    </Screen>
  );
}
