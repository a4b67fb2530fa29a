import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { selectSavedRoute } from '../../store/savedRoutes';
import { RouteNameSheet } from './RouteNameSheet';

/** Saves `route` under a name. Once it is saved, the button renames it. */
export function SaveRouteButton({ route, style }) {
  const { t } = useTranslation('routes');
  const savedRoute = useSelector(state => selectSavedRoute(state, route));
  const [editedRoute, setEditedRoute] = useState(null);

  return (
    <>
      <Button
        variant="secondary"
        icon={savedRoute ? BookmarkCheck : Bookmark}
        label={savedRoute ? t('saved.isSaved') : t('common:actions.save')}
        onPress={() => setEditedRoute(savedRoute ?? route)}
        style={style}
      />
      {editedRoute ? (
        <RouteNameSheet route={editedRoute} onClose={() => setEditedRoute(null)} />
      ) : null}
    </>
  );
}
