import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { selectStepRoute } from '../../store/savedRoutes';
import { selectRoutes } from '../../store/selectors';
import { AttachedRoute } from './AttachedRoute';

/** The step's route, or else the offer to find or attach one, unless `isOfferHidden`. */
export function StepRouteCard({ stepId, isOfferHidden = false }) {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const route = useSelector(state => selectStepRoute(state, stepId));
  const hasSavedRoutes = useSelector(state => selectRoutes(state).length > 0);

  if (route) {
    return <AttachedRoute route={route} />;
  }
  if (isOfferHidden) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon={Route}
        title={t('step.find')}
        subtitle={t('step.findDetail')}
        onPress={() => navigation.navigate('PracticeRoutes', { stepId })}
      />
      {hasSavedRoutes ? (
        <ListRow
          icon={Bookmark}
          title={t('step.attachSaved')}
          onPress={() => navigation.navigate('AttachSavedRoute', { stepId })}
        />
      ) : null}
    </ListGroup>
  );
}
