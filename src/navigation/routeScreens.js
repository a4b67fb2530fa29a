import { AttachSavedRouteScreen } from '../screens/AttachSavedRouteScreen';
import { AttachToStepScreen } from '../screens/AttachToStepScreen';
import { PlaceSearchScreen } from '../screens/PlaceSearchScreen';
import { PracticeRoutesScreen } from '../screens/PracticeRoutesScreen';
import { RouteOptionsScreen } from '../screens/RouteOptionsScreen';
import { RoutePreviewScreen } from '../screens/RoutePreviewScreen';
import { SavedRoutesScreen } from '../screens/SavedRoutesScreen';

// The full-screen back swipe of iOS 26 would compete with dragging the map. The edge swipe remains.
const MAP_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export const routeScreens = [
  { name: 'PlaceSearch', component: PlaceSearchScreen },
  { name: 'RouteOptions', component: RouteOptionsScreen, options: MAP_SCREEN_OPTIONS },
  { name: 'RoutePreview', component: RoutePreviewScreen, options: MAP_SCREEN_OPTIONS },
  { name: 'SavedRoutes', component: SavedRoutesScreen },
  { name: 'PracticeRoutes', component: PracticeRoutesScreen, options: MAP_SCREEN_OPTIONS },
  { name: 'AttachSavedRoute', component: AttachSavedRouteScreen },
  { name: 'AttachToStep', component: AttachToStepScreen },
];
