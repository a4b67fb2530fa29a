import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { hasUnsupportedAvoidance } from '../../domain/navigatorUrl';
import { HandOffSheet } from './HandOffSheet';
import { useOpenNavigator } from './useOpenNavigator';

/** Opens the navigator, after a sheet when there is something to choose or to know first. */
export function NavigatorButton({ route, style }) {
  const { t } = useTranslation('routes');
  const openNavigator = useOpenNavigator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleOpen(options) {
    setIsSheetOpen(false);
    openNavigator(route, options);
  }

  function handlePress() {
    if (route.viaPoints.length > 0 || hasUnsupportedAvoidance(route.avoidance)) {
      setIsSheetOpen(true);
    } else {
      handleOpen({ hasViaPoints: false });
    }
  }

  return (
    <>
      <Button icon={Navigation} label={t('handOff.open')} onPress={handlePress} style={style} />
      {isSheetOpen ? (
        <HandOffSheet route={route} onOpen={handleOpen} onClose={() => setIsSheetOpen(false)} />
      ) : null}
    </>
  );
}
