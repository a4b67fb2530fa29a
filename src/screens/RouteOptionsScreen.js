import { AvoidanceButton } from './RouteOptions/AvoidanceButton';
import { AvoidanceSummary } from './RouteOptions/AvoidanceSummary';
import { MatchNotice } from './RouteOptions/MatchNotice';
import { RouteMap } from './Routes/Map/RouteMap';
import { MapScreen } from './Routes/MapScreen';
import { RouteOptionCard } from './Routes/RouteOptionCard';
import { useRouteFooter } from './Routes/useRouteFooter';
import { useRouteNotes } from './Routes/useRouteNotes';
import { useSelectedRoute } from './Routes/useSelectedRoute';

/** Compares the `routes` of one search. */
export function RouteOptionsScreen({ navigation, route: { params } }) {
  const { routes } = params;
  const [selectedRoute, selectRoute] = useSelectedRoute(routes);
  const { notes, addNoteAt, noteSheet } = useRouteNotes(selectedRoute);
  const { footer, footerSheets } = useRouteFooter({ route: selectedRoute });

  return (
    <>
      <MapScreen
        map={
          <RouteMap
            route={selectedRoute}
            options={routes}
            notes={notes}
            onSelectOption={selectRoute}
            onLongPress={addNoteAt}
          />
        }
        mapRatio={0.37}
        mapActions={
          <AvoidanceButton
            route={selectedRoute}
            onRoutesFound={foundRoutes => navigation.setParams({ routes: foundRoutes })}
          />
        }
        ListHeaderComponent={
          <>
            <MatchNotice route={selectedRoute} />
            <AvoidanceSummary avoidance={selectedRoute.avoidance} />
          </>
        }
        data={routes}
        renderItem={({ item: route }) => (
          <RouteOptionCard
            route={route}
            viaName={route.mainRoadName}
            isSelected={route === selectedRoute}
            onSelect={() => selectRoute(route)}
            onPreview={() => navigation.navigate('RoutePreview', { route })}
          />
        )}
        footer={footer}
      />
      {noteSheet}
      {footerSheets}
    </>
  );
}
