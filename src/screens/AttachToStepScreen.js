import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AccentedText } from '../components/AccentedText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { ListRow } from '../components/ListRow';
import { ListScreen } from '../components/Screen/ListScreen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { SITUATION_ICONS } from '../components/situationIcons';
import { joinFacts } from '../i18n/unitFormats';
import { selectStepRoute } from '../store/savedRoutes';
import { selectSteps } from '../store/selectors';
import { useAttachRoute } from './Routes/useAttachRoute';

/** Chooses a step for `route`. */
export function AttachToStepScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('routes');
  const drivingSteps = useSelector(selectSteps).filter(step => !step.isStationary);
  const { requestAttach, moveSheet } = useAttachRoute(navigation.goBack);

  return (
    <>
      <ListScreen
        header={
          <ScreenHeader
            title={<AccentedText i18nKey="routes:step.chooseStep" />}
            subtitle={t('step.useForStepDetail')}
          />
        }
        data={drivingSteps}
        renderItem={({ item: step }) => (
          <StepChoice step={step} onPress={() => requestAttach({ route: params.route, step })} />
        )}
        ListEmptyComponent={
          <EmptyState title={t('step.noStepsTitle')} message={t('step.noStepsMessage')} />
        }
        footer={
          <Button
            variant={drivingSteps.length > 0 ? 'secondary' : 'primary'}
            icon={Plus}
            label={t('step.addStep')}
            onPress={() => navigation.navigate('StepEditor')}
          />
        }
      />
      {moveSheet}
    </>
  );
}

function StepChoice({ step, onPress }) {
  const { t } = useTranslation('routes');
  const attachedRoute = useSelector(state => selectStepRoute(state, step.id));

  return (
    <Card isFlush>
      <ListRow
        icon={SITUATION_ICONS[step.situation]}
        title={step.title}
        subtitle={joinFacts([
          t('step.level', { level: step.level }),
          attachedRoute && t('step.currentRoute', { name: attachedRoute.name }),
        ])}
        onPress={onPress}
      />
    </Card>
  );
}
