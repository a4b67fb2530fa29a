import { useSelector } from 'react-redux';
import { useRecordSelector } from '../hooks/useRecordSelector';
import { selectRouteById, selectStepById } from '../store/selectors';
import { MissingRecordScreen } from './MissingRecordScreen';
import { RoutePreview } from './RoutePreview/RoutePreview';

/**
 * Previews the saved route `routeId`, or the search result `route`.
 * With `stepId`, it was opened from that step's practice routes.
 */
export function RoutePreviewScreen({ route: { params } }) {
  const route = useRecordSelector(state => params.route ?? selectRouteById(state, params.routeId));
  const step = useSelector(state => selectStepById(state, params.stepId));

  return route ? <RoutePreview route={route} step={step} /> : <MissingRecordScreen type="route" />;
}
