import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { useDateFormats } from '../../hooks/useDateFormats';
import { selectStepReflections } from '../../store/ladderSelectors';
import { InfoCard } from '../../components/InfoCard';

/** The latest note that the user wrote about a step. */
export function LastReflectionCard({ stepId }) {
  const { t } = useTranslation('practice');
  const { formatDay } = useDateFormats();
  const reflections = useSelector(state => selectStepReflections(state, stepId));
  const reflection = reflections.find(({ note }) => note);

  if (!reflection) {
    return null;
  }
  return (
    <InfoCard
      icon={NotebookPen}
      label={t(reflection === reflections[0] ? 'lastNote.latest' : 'lastNote.earlier')}
    >
      <AppText>{reflection.note}</AppText>
      <AppText variant="caption" color="textSecondary">
        {t('lastNote.details', {
          day: formatDay(reflection.startedAt),
          comfort: t(`common:comfort.${reflection.comfort}`),
        })}
      </AppText>
    </InfoCard>
  );
}
