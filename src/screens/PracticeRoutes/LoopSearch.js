import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { BackButton } from '../../components/Screen/BackButton';
import { HeroScreen } from '../../components/Screen/HeroScreen';
import { usePracticeRoutes } from '../../data/hooks/usePracticeRoutes';
import { LOOP_DURATIONS_S, getLoopLandmark } from '../../domain/practiceLoops';
import { selectPracticeOrigin } from '../../store/planner';
import { RouteMap } from '../Routes/Map/RouteMap';
import { DEFAULT_MAP_RATIO, MapScreen } from '../Routes/MapScreen';
import { PrivacyNotice } from '../Routes/PrivacyNotice';
import { RouteOptionCard } from '../Routes/RouteOptionCard';
import { useRouteFooter } from '../Routes/useRouteFooter';
import { useSelectedRoute } from '../Routes/useSelectedRoute';
import { LoopForm } from './LoopForm';

/** Shows the landscape until there are loops to draw on a map. */
export function LoopSearch({ situation, targetFeature, step }) {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const origin = useSelector(selectPracticeOrigin);
  const [targetDurationS, setTargetDurationS] = useState(LOOP_DURATIONS_S[0]);
  const request = { origin, situation, targetDurationS, targetFeature };
  const search = usePracticeRoutes(request);
  const [selectedRoute, selectRoute] = useSelectedRoute(search.routes);
  const { footer, footerSheets } = useRouteFooter({
    route: selectedRoute,
    step,
    onAttached: navigation.goBack,
  });
  const form = <LoopForm request={request} search={search} onDurationChange={setTargetDurationS} />;

  if (!selectedRoute) {
    return (
      <HeroScreen
        situation={step?.situation}
        heroRatio={DEFAULT_MAP_RATIO}
        heroContent={<BackButton variant="floating" />}
        footer={
          origin && !search.isRejected ? null : (
            <Button
              label={t('practice.chooseStart')}
              onPress={() => navigation.navigate('PlaceSearch', { kind: 'practiceOrigin' })}
            />
          )
        }
      >
        {form}
        {origin ? null : <AppText color="textSecondary">{t('practice.prompt')}</AppText>}
        <PrivacyNotice />
      </HeroScreen>
    );
  }
  return (
    <>
      <MapScreen
        map={
          <RouteMap route={selectedRoute} options={search.routes} onSelectOption={selectRoute} />
        }
        header={form}
        data={search.isSearching ? [] : search.routes}
        renderItem={({ item: route }) => (
          <RouteOptionCard
            route={route}
            viaName={getLoopLandmark(route, request)}
            isSelected={route === selectedRoute}
            onSelect={() => selectRoute(route)}
            onPreview={() => navigation.navigate('RoutePreview', { route, stepId: step?.id })}
          />
        )}
        footer={search.isSearching ? null : footer}
      />
      {footerSheets}
    </>
  );
}
