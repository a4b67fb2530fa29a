import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../services/ServicesContext';
import { stopMoved, stopRemoved } from '../../store/planner';

/** One move button per stop reaches every order and leaves room for the address. */
export function StopButtons({ stops, stopIndex }) {
  const { t } = useTranslation('routes');
  const dispatch = useDispatch();
  const { accessibility } = useServices();
  const { label } = stops[stopIndex];
  const number = stopIndex + 1;
  const isFirst = stopIndex === 0;

  function handleMove() {
    const toIndex = isFirst ? 1 : stopIndex - 1;
    dispatch(stopMoved({ fromIndex: stopIndex, toIndex }));
    accessibility.announceMessage(t('planner.stopMoved', { label, number: toIndex + 1 }));
  }

  function handleRemove() {
    dispatch(stopRemoved(stopIndex));
    accessibility.announceMessage(t('planner.stopRemoved', { label }));
  }

  return (
    <>
      {stops.length > 1 ? (
        <IconButton
          variant="plain"
          icon={isFirst ? ArrowDown : ArrowUp}
          label={t(isFirst ? 'planner.moveStopLater' : 'planner.moveStopEarlier', { number })}
          onPress={handleMove}
        />
      ) : null}
      <IconButton
        variant="plain"
        icon={X}
        label={t('planner.removeStop', { number })}
        onPress={handleRemove}
      />
    </>
  );
}
