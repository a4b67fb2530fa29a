import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AccentedText } from '../../components/AccentedText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListScreen } from '../../components/Screen/ListScreen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { TextField } from '../../components/TextField';
import { filterRoutesByName } from '../../domain/routeFilter';
import { selectRoutes } from '../../store/selectors';

const MIN_FILTERED_ROUTE_COUNT = 8;

/** A screen of every saved route, with a name filter once there are many. */
export function SavedRouteList({ titleKey, renderRoute }) {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const routes = useSelector(selectRoutes);
  const [query, setQuery] = useState('');

  return (
    <ListScreen
      header={
        <>
          <ScreenHeader title={<AccentedText i18nKey={titleKey} />} />
          {routes.length >= MIN_FILTERED_ROUTE_COUNT || query ? (
            <TextField
              isLabelHidden
              label={t('saved.filter')}
              placeholder={t('saved.filter')}
              autoCorrect={false}
              clearButtonMode="while-editing"
              returnKeyType="search"
              value={query}
              onChangeText={setQuery}
            />
          ) : null}
        </>
      }
      data={filterRoutesByName(routes, query)}
      renderItem={({ item }) => renderRoute(item)}
      windowSize={5}
      ListEmptyComponent={
        routes.length > 0 ? (
          <Banner isAnnounced message={t('saved.noMatch')} />
        ) : (
          <EmptyState title={t('saved.emptyTitle')} message={t('saved.emptyMessage')}>
            <Button
              label={t('saved.planRoute')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Routes' })}
            />
          </EmptyState>
        )
      }
    />
  );
}
