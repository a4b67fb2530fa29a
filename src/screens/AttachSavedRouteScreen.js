import { useSelector } from 'react-redux';
import { selectStepById } from '../store/selectors';
import { MissingRecordScreen } from './MissingRecordScreen';
import { SavedRouteCard } from './Routes/SavedRouteCard';
import { useAttachRoute } from './Routes/useAttachRoute';
import { SavedRouteList } from './SavedRoutes/SavedRouteList';

/** Chooses a saved route for the step `stepId`. */
export function AttachSavedRouteScreen({ navigation, route: { params } }) {
  const step = useSelector(state => selectStepById(state, params.stepId));
  const { requestAttach, moveSheet } = useAttachRoute(navigation.goBack);

  if (!step) {
    return <MissingRecordScreen type="step" />;
  }
  return (
    <>
      <SavedRouteList
        titleKey="routes:step.chooseRoute"
        renderRoute={route => (
          <SavedRouteCard route={route} onPress={() => requestAttach({ route, step })} />
        )}
      />
      {moveSheet}
    </>
  );
}
