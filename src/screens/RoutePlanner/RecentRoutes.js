import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { selectRoutes } from '../../store/selectors';
import { RouteMenuButton } from '../Routes/RouteMenuButton';
import { SavedRouteCard } from '../Routes/SavedRouteCard';

const RECENT_ROUTE_COUNT = 3;

export function RecentRoutes() {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const routes = useSelector(selectRoutes);

  return (
    <>
      <SectionHeader
        title={t('saved.title')}
        actionLabel={routes.length > 0 ? t('saved.seeAll') : null}
        onAction={() => navigation.navigate('SavedRoutes')}
      />
      {routes.slice(0, RECENT_ROUTE_COUNT).map(route => (
        <SavedRouteCard
          key={route.id}
          route={route}
          action={<RouteMenuButton route={route} />}
          onPress={() => navigation.navigate('RoutePreview', { routeId: route.id })}
        />
      ))}
      {routes.length === 0 ? (
        <ListGroup>
          <ListRow
            icon={Bookmark}
            title={t('saved.emptyTitle')}
            subtitle={t('saved.emptyMessage')}
          />
        </ListGroup>
      ) : null}
    </>
  );
}
