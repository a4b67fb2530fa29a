import Compass from 'lucide-react-native/icons/compass';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { useTranslation } from 'react-i18next';
import { PointList } from '../../components/PointList';

const POINT_ICONS = { parked: SquareParking, judgment: Compass, companion: HeartHandshake };

export function DisclaimerPoints() {
  const { t } = useTranslation('onboarding');
  const points = Object.entries(POINT_ICONS).map(([key, icon]) => ({
    icon,
    title: t(`disclaimer.${key}.title`),
    text: t(`disclaimer.${key}.text`),
  }));

  return <PointList points={points} />;
}
