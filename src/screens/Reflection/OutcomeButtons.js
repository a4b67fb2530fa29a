import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { WrapRow } from '../../components/WrapRow';
import { usePairLayout } from './usePairLayout';

const OUTCOME_ICONS = { repeat: Repeat, complete: Check };
const MIN_WIDTH_FOR_ICONS = 375;

/** Both outcomes have the same size and colour, so that neither looks like the better one. */
export function OutcomeButtons({ onChoose }) {
  const { t } = useTranslation('drive');
  const { controlStyle, hasIcons } = usePairLayout(MIN_WIDTH_FOR_ICONS);

  return (
    <WrapRow>
      {Object.entries(OUTCOME_ICONS).map(([outcome, icon]) => (
        <Button
          key={outcome}
          icon={hasIcons ? icon : null}
          label={t(`reflection.outcomes.${outcome}`)}
          onPress={() => onChoose(outcome)}
          style={controlStyle}
        />
      ))}
    </WrapRow>
  );
}
