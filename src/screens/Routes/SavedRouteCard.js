import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { selectStepById } from '../../store/selectors';
import { createStylesHook } from '../../theme';
import { SavedRouteRow } from './SavedRouteRow';

/** A SavedRouteRow as a list item, with the step that the route is attached to. */
export function SavedRouteCard({ route, ...rowProps }) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const step = useSelector(state => selectStepById(state, route.stepId));

  return (
    <Card isFlush style={styles.card}>
      <SavedRouteRow
        route={route}
        caption={step ? t('step.attachedTo', { title: step.title }) : null}
        {...rowProps}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ radii }) => ({
  card: { borderRadius: radii.row },
}));
