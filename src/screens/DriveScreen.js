import SquareParking from 'lucide-react-native/icons/square-parking';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Tag } from '../components/Tag';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { selectOpenDriveSession, startDriveSession } from '../store/driveSessions';
import { selectLadderStepById } from '../store/ladderSelectors';
import { updateProfile } from '../store/records';
import { ExpectedComfortField } from './Drive/ExpectedComfortField';
import { ManualModeBanner } from './Drive/ManualModeBanner';
import { ReadyActions } from './Drive/ReadyActions';
import { StationaryPractice } from './Drive/StationaryPractice';
import { useMotionLockEffect } from '../hooks/useMotionLockEffect';
import { MissingRecordScreen } from './MissingRecordScreen';
import { LastReflectionCard } from './Step/LastReflectionCard';
import { StepHeroScreen } from './Step/StepHeroScreen';
import { StepRouteCard } from './StepRoute/StepRouteCard';
import { TipCard } from './Tips/TipCard';

export function DriveScreen({ route }) {
  const step = useSelector(state => selectLadderStepById(state, route.params.stepId));

  return step ? <ParkedState step={step} /> : <MissingRecordScreen type="step" />;
}

// The moving state is MotionLock's, which covers this screen.
function ParkedState({ step }) {
  const { t } = useTranslation('drive');
  const dispatch = useDispatch();
  const driveSession = useSelector(selectOpenDriveSession);
  const [expectedComfort, setExpectedComfort] = useState(null);
  const activation = useAsyncAction(() => dispatch(updateProfile({ activeStepId: step.id })));
  const start = useAsyncAction(async onStarted => {
    await dispatch(startDriveSession(step, expectedComfort));
    onStarted?.();
  });
  const activateStep = useEffectEvent(activation.run);

  useEffect(() => {
    activateStep();
  }, []);

  useMotionLockEffect(() => {
    if (!driveSession) {
      start.run();
    }
  });

  if (driveSession && step.isStationary) {
    return <StationaryPractice step={step} driveSessionId={driveSession.id} />;
  }
  return (
    <StepHeroScreen
      step={step}
      backKind="close"
      statusTag={<Tag icon={SquareParking} tone="success" label={t('parked.tag')} />}
      footer={
        <ReadyActions
          step={step}
          hasError={Boolean(activation.error ?? start.error)}
          onReady={start.run}
        />
      }
    >
      {step.isStationary ? null : <ManualModeBanner />}
      <TipCard step={step} rotationOffset={1 + step.attempts} />
      <LastReflectionCard stepId={step.id} />
      {step.isStationary ? null : <StepRouteCard stepId={step.id} isOfferHidden />}
      <ExpectedComfortField value={expectedComfort} onChange={setExpectedComfort} />
    </StepHeroScreen>
  );
}
