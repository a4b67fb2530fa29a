import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { isApproximateMatch, splitPlaceLabel } from '../../domain/places';
import { joinFacts } from '../../i18n/unitFormats';

export function PlaceList({ places, onChoose }) {
  const { t } = useTranslation('routes');

  return (
    <ListGroup>
      {places.map((place, index) => {
        const { name, detail } = splitPlaceLabel(place.label);
        const isApproximate = isApproximateMatch(place);
        return (
          <ListRow
            key={index}
            icon={MapPin}
            tone={isApproximate ? 'neutral' : 'accent'}
            title={name}
            subtitle={joinFacts([
              isApproximate && t(`places.precision.${place.matchPrecision}`),
              detail,
            ])}
            trailing={null}
            onPress={() => onChoose(place)}
          />
        );
      })}
    </ListGroup>
  );
}
