import { getDayOfYear } from 'date-fns/getDayOfYear';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { TIPS } from '../../content/tips';
import { pickTip } from '../../domain/tips';
import { useNow } from '../../hooks/useNow';
import { useTimeZone } from '../../hooks/useTimeZone';
import { selectSituations } from '../../store/ladderSelectors';
import { InfoCard } from '../../components/InfoCard';

/** Today's tip for `step`, or for the user's situations. `rotationOffset` picks another of them. */
export function TipCard({ step, rotationOffset = 0, onOpen }) {
  const { t } = useTranslation('tips');
  const situations = useSelector(selectSituations);
  const zonedNow = toZonedTime(useNow(), useTimeZone());
  const rotationIndex = getDayOfYear(zonedNow) + rotationOffset;
  const tip = pickTip({ tips: TIPS, step, situations, rotationIndex });

  if (!tip) {
    return null;
  }
  return (
    <InfoCard
      icon={Lightbulb}
      tone="notice"
      label={t(`labels.${tip.situation}`)}
      accessibilityHint={onOpen ? t('screen.open') : undefined}
      onPress={onOpen ? () => onOpen(tip.situation) : undefined}
    >
      <AppText>{t(tip.id)}</AppText>
    </InfoCard>
  );
}
