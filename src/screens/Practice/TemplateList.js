import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SITUATION_ICONS } from '../../components/situationIcons';
import { useToast } from '../../components/ToastHost';
import { createStepFromTemplate } from '../../domain/suggestions';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectSteps } from '../../store/selectors';
import { addStep } from '../../store/steps';
import { createStylesHook } from '../../theme';

/** Step templates, each with a button that adds it to the ladder. */
export function TemplateList({ templates }) {
  return (
    <ListGroup>
      {templates.map(template => (
        <TemplateRow key={template.id} template={template} />
      ))}
    </ListGroup>
  );
}

function TemplateRow({ template }) {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  const dispatch = useDispatch();
  const showToast = useToast();
  const isAdded = useSelector(selectSteps).some(step => step.templateId === template.id);
  const title = t(`steps:${template.id}`);
  const addition = useAsyncAction(() =>
    dispatch(addStep(createStepFromTemplate(template, title))).then(
      () => showToast(t('templates.added')),
      () => showToast(t('common:errors.saveFailed')),
    ),
  );
  const levelKey = template.isStationary ? 'templates.stationaryLevel' : 'level';

  return (
    <ListRow
      icon={SITUATION_ICONS[template.situation]}
      title={title}
      subtitle={t(isAdded ? 'templates.addedLevel' : levelKey, { level: template.level })}
      trailing={
        isAdded ? (
          <View style={styles.addedMark}>
            <Icon icon={Check} color="successText" />
          </View>
        ) : (
          <IconButton
            variant="muted"
            icon={Plus}
            label={t('templates.add', { title })}
            onPress={addition.run}
          />
        )
      }
    />
  );
}

const useStyles = createStylesHook(({ sizes }) => ({
  addedMark: {
    width: sizes.minTouchTarget,
    height: sizes.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
