import { useState } from 'react';
import { useSelector } from 'react-redux';
import { createDriveSession } from '../domain/driveSession';
import { isReflected } from '../domain/reflections';
import { useRecordSelector } from '../hooks/useRecordSelector';
import { selectDriveSessionById, selectStepById } from '../store/selectors';
import { MissingRecordScreen } from './MissingRecordScreen';
import { EditReflectionForm } from './Reflection/EditReflectionForm';
import { NewReflectionForm } from './Reflection/NewReflectionForm';

/** Takes `driveSessionId`, or `stepId` for a drive that was made without the app. */
export function ReflectionScreen({ route }) {
  const { driveSessionId, stepId, isAfterDrive } = route.params;

  return driveSessionId ? (
    <RecordedDriveReflection driveSessionId={driveSessionId} isAfterDrive={isAfterDrive} />
  ) : (
    <UnrecordedDriveReflection stepId={stepId} />
  );
}

function RecordedDriveReflection({ driveSessionId, isAfterDrive }) {
  const driveSession = useRecordSelector(state => selectDriveSessionById(state, driveSessionId));
  // Fixed on mount, so that saving does not swap the form during the exit transition.
  const [isEditing] = useState(() => driveSession && isReflected(driveSession));

  if (!driveSession) {
    return <MissingRecordScreen type="driveSession" />;
  }
  if (isEditing) {
    return <EditReflectionForm driveSession={driveSession} />;
  }
  return (
    <NewReflectionForm
      mode={isAfterDrive ? 'afterDrive' : 'skipped'}
      driveSession={driveSession}
      draftId={driveSessionId}
    />
  );
}

function UnrecordedDriveReflection({ stepId }) {
  const step = useSelector(state => selectStepById(state, stepId));
  const [driveSession] = useState(() => step && createDriveSession(step, new Date()));

  if (!driveSession) {
    return <MissingRecordScreen type="step" />;
  }
  return <NewReflectionForm mode="unrecorded" driveSession={driveSession} draftId={stepId} />;
}
