import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { AccentedText } from '../components/AccentedText';
import { AppText } from '../components/AppText';
import { TIPS } from '../content/tips';
import { MIN_LEVEL } from '../domain/ladder';
import { InfoCard } from '../components/InfoCard';
import { SituationBrowser } from './Practice/SituationBrowser';

export function TipsScreen({ route }) {
  const { t } = useTranslation('tips');

  function renderTips(situation) {
    return TIPS.filter(tip => tip.situation === situation).map(({ id, minLevel }) => (
      <InfoCard
        key={id}
        accessible
        icon={Lightbulb}
        tone="notice"
        label={t(minLevel === MIN_LEVEL ? 'screen.anyLevel' : 'screen.fromLevel', {
          level: minLevel,
        })}
      >
        <AppText>{t(id)}</AppText>
      </InfoCard>
    ));
  }

  return (
    <SituationBrowser
      title={<AccentedText i18nKey="tips:screen.title" />}
      subtitle={t('screen.subtitle')}
      initialSituation={route.params?.situation}
      renderContent={renderTips}
    />
  );
}
