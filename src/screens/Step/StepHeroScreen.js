import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/Screen/BackButton';
import { HeroScreen } from '../../components/Screen/HeroScreen';
import { Tag } from '../../components/Tag';
import { WrapRow } from '../../components/WrapRow';

const MAX_DISPLAY_TITLE_LENGTH = 36;

/** A screen headed by a step's landscape, `statusTag`, situation, level and title. */
export function StepHeroScreen({ step, statusTag, backKind, footer, children }) {
  const { t } = useTranslation('practice');
  const situation = t(`common:situations.${step.situation}`);

  return (
    <HeroScreen
      situation={step.situation}
      heroContent={<BackButton kind={backKind} />}
      footer={footer}
    >
      <WrapRow>
        {statusTag}
        <Tag label={t('step.situationAndLevel', { situation, level: step.level })} />
      </WrapRow>
      <AppText
        role="heading"
        variant={step.title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
      >
        {step.title}
      </AppText>
      {children}
    </HeroScreen>
  );
}
