import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { useToast } from '../../components/ToastHost';
import { hasViaPointOverflow } from '../../domain/navigatorUrl';
import { detachRoute, selectRouteNotes } from '../../store/savedRoutes';
import { createStylesHook } from '../../theme';
import { FEATURE_ICONS } from '../Routes/featureIcons';
import { describeViaPoints } from '../Routes/routeText';
import { SavedRouteRow } from '../Routes/SavedRouteRow';

export function AttachedRoute({ route }) {
  const { t } = useTranslation('routes');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const notes = useSelector(state => selectRouteNotes(state, route.id));

  function handleDetach() {
    dispatch(detachRoute(route.stepId)).then(
      () => showToast(t('step.detachedToast')),
      () => showToast(t('common:errors.saveFailed')),
    );
  }

  return (
    <ListGroup>
      <SavedRouteRow
        route={route}
        action={
          <IconButton
            variant="plain"
            icon={Unlink}
            label={t('step.detach')}
            onPress={handleDetach}
          />
        }
        onPress={() => navigation.navigate('RoutePreview', { routeId: route.id })}
      />
      {notes.map(({ id, text }) => (
        <Remark key={id} icon={FEATURE_ICONS.note} color="text" text={text} />
      ))}
      {route.viaPoints.length > 0 ? (
        <Remark
          icon={Navigation}
          color="textSecondary"
          text={hasViaPointOverflow(route) ? describeViaPoints(t, route) : t('step.viaPoints')}
        />
      ) : null}
    </ListGroup>
  );
}

function Remark({ icon, color, text }) {
  const styles = useStyles();

  return (
    <View style={styles.remark}>
      <Icon icon={icon} size={16} color="textSecondary" />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  remark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
}));
