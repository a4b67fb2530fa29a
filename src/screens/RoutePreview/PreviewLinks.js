import { useNavigation } from '@react-navigation/native';
import Sprout from 'lucide-react-native/icons/sprout';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { reversePlanned } from '../../store/planner';
import { selectRouteStep } from '../../store/savedRoutes';
import { createStylesHook } from '../../theme';

/** What to do with the route next, below its last row. */
export function PreviewLinks({ route }) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const step = useSelector(state => selectRouteStep(state, route));

  function handlePlanWayBack() {
    dispatch(reversePlanned(route));
    navigation.popTo('Tabs', { screen: 'Routes' });
  }

  return (
    <>
      <AppText variant="caption" color="textSecondary" align="center" style={styles.tip}>
        {t('notes.tip')}
      </AppText>
      <ListGroup>
        {route.isLoop ? null : (
          <ListRow
            icon={Undo2}
            title={t('preview.wayBack')}
            subtitle={t('preview.wayBackDetail')}
            onPress={handlePlanWayBack}
          />
        )}
        <ListRow
          icon={Sprout}
          title={step ? t('step.useForOtherStep') : t('step.useForStep')}
          subtitle={step ? t('step.attachedTo', { title: step.title }) : t('step.useForStepDetail')}
          onPress={() => navigation.navigate('AttachToStep', { route })}
        />
      </ListGroup>
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  tip: { marginTop: spacing.sm },
}));
