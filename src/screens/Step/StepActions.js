import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { selectStepReflections } from '../../store/ladderSelectors';
import { deleteStep } from '../../store/steps';
import { SmallerStepSheet } from './SmallerStepSheet';

export function StepActions({ step }) {
  const { t } = useTranslation('practice');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const reflectionCount = useSelector(state => selectStepReflections(state, step.id)).length;
  const [openSheet, setOpenSheet] = useState(null);

  function openScreen(screenName) {
    navigation.navigate(screenName, { stepId: step.id });
  }

  function closeSheet() {
    setOpenSheet(null);
  }

  async function handleDelete() {
    await dispatch(deleteStep(step.id));
    navigation.goBack();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={CalendarCheck}
          title={t('step.alreadyDone.title')}
          subtitle={t('step.alreadyDone.subtitle')}
          onPress={() => openScreen('Reflection')}
        />
        <ListRow
          icon={ChartLine}
          title={t('step.history.title')}
          subtitle={t('step.history.subtitle', { count: reflectionCount })}
          onPress={() => openScreen('StepProgress')}
        />
        <ListRow
          icon={MessageCircle}
          title={t('step.passenger.title')}
          subtitle={t('step.passenger.subtitle')}
          onPress={() => openScreen('PassengerMessage')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Minimize2}
          title={t('smaller.title')}
          onPress={() => setOpenSheet('smaller')}
        />
        <ListRow icon={Pencil} title={t('step.edit')} onPress={() => openScreen('StepEditor')} />
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('step.deletion.action')}
          trailing={null}
          onPress={() => setOpenSheet('delete')}
        />
      </ListGroup>
      {openSheet === 'smaller' ? <SmallerStepSheet step={step} onClose={closeSheet} /> : null}
      {openSheet === 'delete' ? (
        <ConfirmSheet
          title={t('step.deletion.title')}
          message={t('step.deletion.message', { title: step.title })}
          confirmLabel={t('step.deletion.action')}
          onConfirm={handleDelete}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}
