import { useTranslation } from 'react-i18next';
import { AccentedText } from '../components/AccentedText';
import { AppText } from '../components/AppText';
import { Banner } from '../components/Banner';
import { BackButton } from '../components/Screen/BackButton';
import { HeroScreen } from '../components/Screen/HeroScreen';
import { DisclaimerPoints } from './Onboarding/DisclaimerPoints';

export function DisclaimerScreen() {
  const { t } = useTranslation('settings');

  return (
    <HeroScreen heroContent={<BackButton />}>
      <AppText role="heading" variant="display">
        <AccentedText i18nKey="settings:disclaimer.title" />
      </AppText>
      <DisclaimerPoints />
      <Banner tone="neutral" message={t('disclaimer.content')} />
    </HeroScreen>
  );
}
