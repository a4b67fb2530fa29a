import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Tag } from '../components/Tag';
import { useRecordSelector } from '../hooks/useRecordSelector';
import { selectLadderStepById } from '../store/ladderSelectors';
import { MissingRecordScreen } from './MissingRecordScreen';
import { LastReflectionCard } from './Step/LastReflectionCard';
import { StepActions } from './Step/StepActions';
import { StepHeroScreen } from './Step/StepHeroScreen';
import { StepRouteCard } from './StepRoute/StepRouteCard';

const TAG_PROPS_BY_STATUS = {
  planned: { tone: 'neutral' },
  active: { tone: 'accent', icon: Sprout },
  completed: { tone: 'success', icon: CircleCheck },
};

export function StepScreen({ navigation, route }) {
  const { t } = useTranslation('practice');
  const { stepId } = route.params;
  const step = useRecordSelector(state => selectLadderStepById(state, stepId));

  if (!step) {
    return <MissingRecordScreen type="step" />;
  }
  return (
    <StepHeroScreen
      step={step}
      statusTag={<Tag label={t(`statuses.${step.status}`)} {...TAG_PROPS_BY_STATUS[step.status]} />}
      footer={
        <Button label={t('step.start')} onPress={() => navigation.navigate('Drive', { stepId })} />
      }
    >
      <LastReflectionCard stepId={stepId} />
      {step.isStationary ? null : <StepRouteCard stepId={stepId} />}
      <StepActions step={step} />
    </StepHeroScreen>
  );
}
