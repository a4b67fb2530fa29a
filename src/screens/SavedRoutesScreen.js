import { RouteMenuButton } from './Routes/RouteMenuButton';
import { SavedRouteCard } from './Routes/SavedRouteCard';
import { SavedRouteList } from './SavedRoutes/SavedRouteList';

export function SavedRoutesScreen({ navigation }) {
  return (
    <SavedRouteList
      titleKey="routes:saved.headline"
      renderRoute={route => (
        <SavedRouteCard
          route={route}
          action={<RouteMenuButton route={route} />}
          onPress={() => navigation.navigate('RoutePreview', { routeId: route.id })}
        />
      )}
    />
  );
}
