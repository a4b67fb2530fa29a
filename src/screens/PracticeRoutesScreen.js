import { useSelector } from 'react-redux';
import { getPracticeSituation } from '../domain/routeFeatures';
import { selectStepById } from '../store/selectors';
import { MissingRecordScreen } from './MissingRecordScreen';
import { LoopSearch } from './PracticeRoutes/LoopSearch';

/** Finds loops for the step `stepId`, or through `targetFeature` of a previewed route. */
export function PracticeRoutesScreen({ route: { params } }) {
  const { stepId, targetFeature } = params;
  const step = useSelector(state => selectStepById(state, stepId));

  if (targetFeature) {
    return (
      <LoopSearch
        situation={getPracticeSituation(targetFeature.type)}
        targetFeature={targetFeature}
      />
    );
  }
  return step ? (
    <LoopSearch situation={step.situation} step={step} />
  ) : (
    <MissingRecordScreen type="step" />
  );
}
