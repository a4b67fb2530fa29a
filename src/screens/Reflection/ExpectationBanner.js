import Heart from 'lucide-react-native/icons/heart';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';

const COMPARISONS_BY_SIGN = {
  '-1': { key: 'harder', tone: 'neutral', icon: Heart },
  0: { key: 'same', tone: 'neutral', icon: Sprout },
  1: { key: 'easier', tone: 'success', icon: Sprout },
};

export function ExpectationBanner({ expectedComfort, comfort }) {
  const { t } = useTranslation('drive');
  const { key, tone, icon } = COMPARISONS_BY_SIGN[Math.sign(comfort - expectedComfort)];

  return (
    <Banner
      isAnnounced
      tone={tone}
      icon={icon}
      message={t(`reflection.expectation.${key}`, { expectedComfort, comfort })}
    />
  );
}
