import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet/Sheet';
import { useRouteSearch } from '../../data/hooks/useRouteSearch';
import { AvoidanceFields } from '../Routes/AvoidanceFields';
import { useSearchErrorMessage } from '../Routes/useSearchErrorMessage';

/** Repeats the search of `route` with other avoid options. */
export function AvoidanceButton({ route, onRoutesFound }) {
  const { t } = useTranslation('routes');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        variant="floating"
        icon={SlidersHorizontal}
        label={t('avoidance.change')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <SearchAgainSheet
          route={route}
          onRoutesFound={onRoutesFound}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}

function SearchAgainSheet({ route, onRoutesFound, onClose }) {
  const { origin, destination, stops } = route;
  const { t } = useTranslation('routes');
  const [avoidance, setAvoidance] = useState(route.avoidance);
  const search = useRouteSearch({ origin, destination, stops, avoidance });
  const errorMessage = useSearchErrorMessage(search.error);

  async function handleSearch() {
    const routes = await search.searchRoutes();
    if (routes) {
      onRoutesFound(routes);
      onClose();
    }
  }

  return (
    <Sheet title={t('avoidance.label')} message={t('avoidance.message')} onClose={onClose}>
      <AvoidanceFields avoidance={avoidance} onChange={setAvoidance} />
      <Hint message={errorMessage} />
      <Button
        label={t('avoidance.searchAgain')}
        isLoading={search.isSearching}
        onPress={handleSearch}
      />
    </Sheet>
  );
}
