import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AccentedText } from '../components/AccentedText';
import { Card } from '../components/Card';
import { ListScreen } from '../components/Screen/ListScreen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { selectLadder } from '../store/ladderSelectors';
import { StepRow } from './Progress/StepRow';

/** Asks which step a drive without the app was for, then opens its reflection. */
export function UnrecordedDriveScreen({ navigation }) {
  const { t } = useTranslation('progress');
  const ladder = useSelector(selectLadder);

  return (
    <ListScreen
      header={
        <ScreenHeader
          title={<AccentedText i18nKey="progress:unrecorded.title" />}
          subtitle={t('unrecorded.subtitle')}
        />
      }
      data={ladder}
      renderItem={({ item: step }) => (
        <Card isFlush>
          <StepRow
            step={step}
            onPress={() => navigation.navigate('Reflection', { stepId: step.id })}
          />
        </Card>
      )}
    />
  );
}
