import { AttachSavedRouteScreen } from '../screens/AttachSavedRouteScreen';
import { AttachToStepScreen } from '../screens/AttachToStepScreen';
import { PlaceSearchScreen } from '../screens/PlaceSearchScreen';
import { PracticeRoutesScreen } from '../screens/PracticeRoutesScreen';
import { RouteOptionsScreen } from '../screens/RouteOptionsScreen';
import { RoutePreviewScreen } from '../screens/RoutePreviewScreen';
import { SavedRoutesScreen } from '../screens/SavedRoutesScreen';

export const routeScreens = [
  { name: 'PlaceSearch', component: PlaceSearchScreen },
  { name: 'RouteOptions', component: RouteOptionsScreen },
  { name: 'RoutePreview', component: RoutePreviewScreen },
  { name: 'SavedRoutes', component: SavedRoutesScreen },
  { name: 'PracticeRoutes', component: PracticeRoutesScreen },
  { name: 'AttachSavedRoute', component: AttachSavedRouteScreen },
  { name: 'AttachToStep', component: AttachToStepScreen },
];
