import { useSelector } from 'react-redux';
import { selectStepRoute } from '../../store/savedRoutes';
import { useOpenNavigator } from '../Routes/useOpenNavigator';

/** Opens the step's route with its via points. There is no sheet, since the motion lock would cover it. */
export function useStepNavigator(stepId) {
  const route = useSelector(state => selectStepRoute(state, stepId));
  const openNavigator = useOpenNavigator();

  return {
    hasRoute: Boolean(route),
    openNavigator: () => openNavigator(route, { hasViaPoints: true }),
  };
}
