import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { usePlaceSearch } from '../../data/hooks/usePlaceSearch';
import { getBiasLocation } from '../../domain/routePlan';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectPlan } from '../../store/planner';
import { SearchProgress } from '../Routes/SearchProgress';
import { useSearchErrorMessage } from '../Routes/useSearchErrorMessage';
import { PlaceList } from './PlaceList';

const NO_MATCH_ERROR = { code: 'place_not_found' };

export function PlaceSuggestions({ query, onChoose }) {
  const { t } = useTranslation('routes');
  const plan = useSelector(selectPlan);
  // Fixed at mount: choosing a place changes the plan, which would repeat the search.
  const [biasLocation] = useState(() => getBiasLocation(plan));
  const { places, error, isLoading, retrySearch } = usePlaceSearch(query, biasLocation);
  const hasPlaces = places.length > 0;
  const message = useSearchErrorMessage(error ?? (hasPlaces || isLoading ? null : NO_MATCH_ERROR));
  useAnnouncement(hasPlaces && t('places.suggestionCount', { count: places.length }));

  if (error) {
    return (
      <>
        <Banner
          isAnnounced
          tone="notice"
          message={message}
          actionLabel={t('common:actions.retry')}
          onAction={retrySearch}
        />
        <ListGroup>
          <ListRow
            icon={Search}
            title={t('places.useText', { text: query })}
            subtitle={t('places.useTextDetail')}
            onPress={() => onChoose({ label: query })}
          />
        </ListGroup>
      </>
    );
  }
  if (hasPlaces) {
    return <PlaceList places={places} onChoose={onChoose} />;
  }
  if (isLoading) {
    return <SearchProgress label={t('places.searching')} />;
  }
  return <Banner isAnnounced icon={SearchX} message={message} />;
}
