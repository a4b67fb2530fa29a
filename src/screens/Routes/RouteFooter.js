import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { selectSavedRoute } from '../../store/savedRoutes';
import { createStylesHook } from '../../theme';

/**
 * The disclaimer and the main action: attaching when there is an `onAttach`, else the navigator.
 * `onEditName` receives the saved copy of `route` when there is one.
 */
export function RouteFooter({ route, onAttach, onEditName, onHandOff }) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const savedRoute = useSelector(state => selectSavedRoute(state, route));

  return (
    <>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('disclaimer')}
      </AppText>
      {onAttach ? (
        <Button label={t('step.use')} onPress={onAttach} />
      ) : (
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon={savedRoute ? BookmarkCheck : Bookmark}
            label={savedRoute ? t('saved.isSaved') : t('common:actions.save')}
            onPress={() => onEditName(savedRoute ?? route)}
            style={styles.save}
          />
          <Button
            icon={Navigation}
            label={t('handOff.open')}
            onPress={onHandOff}
            style={styles.navigator}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  save: { flexGrow: 1, paddingHorizontal: spacing.xs },
  navigator: { flexGrow: 2, maxWidth: '100%', paddingHorizontal: spacing.xs },
}));
