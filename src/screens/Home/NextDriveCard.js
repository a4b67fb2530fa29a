import { useNavigation } from '@react-navigation/native';
import Signpost from 'lucide-react-native/icons/signpost';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { createStepFromTemplate, getStepAdvice } from '../../domain/suggestions';
import { selectStepReflections, selectSuggestedTemplates } from '../../store/ladderSelectors';
import { InfoCard } from '../../components/InfoCard';
import { SmallerStepSheet } from '../Step/SmallerStepSheet';

/** The next-drive suggestion. A higher planned step is listed without being suggested. */
export function NextDriveCard({ nextDrive }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { kind, step, level, situation, higherStep } = nextDrive;

  if (kind !== 'sameLevel') {
    return step ? <StepAdviceCard step={step} /> : <TemplateCard />;
  }
  return (
    <>
      <SuggestionCard
        text={t('nextDrive.sameLevel', { level })}
        onPress={() =>
          step
            ? navigation.navigate('Step', { stepId: step.id })
            : navigation.navigate('StepLibrary', { situation })
        }
      />
      {higherStep ? (
        <InfoCard
          icon={Sprout}
          tone="neutral"
          label={t('nextDrive.later', { level: higherStep.level })}
          onPress={() => navigation.navigate('Step', { stepId: higherStep.id })}
        >
          <AppText>{higherStep.title}</AppText>
        </InfoCard>
      ) : null}
    </>
  );
}

function StepAdviceCard({ step }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const [latestReflection] = useSelector(state => selectStepReflections(state, step.id));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const advice = getStepAdvice(latestReflection);

  function handlePress() {
    if (advice === 'smaller') {
      setIsSheetOpen(true);
    } else {
      navigation.navigate('Step', { stepId: step.id });
    }
  }

  return (
    <>
      <SuggestionCard text={t(`nextDrive.advice.${advice}`)} onPress={handlePress} />
      {isSheetOpen ? <SmallerStepSheet step={step} onClose={() => setIsSheetOpen(false)} /> : null}
    </>
  );
}

function TemplateCard() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const [template] = useSelector(selectSuggestedTemplates);

  if (!template) {
    return (
      <SuggestionCard
        text={t('nextDrive.browse')}
        onPress={() => navigation.navigate('StepLibrary')}
      />
    );
  }
  const initialFields = createStepFromTemplate(template, t(`steps:${template.id}`));
  return (
    <SuggestionCard
      text={t('nextDrive.idea', { title: initialFields.title })}
      onPress={() => navigation.navigate('StepEditor', { initialFields })}
    />
  );
}

function SuggestionCard({ text, onPress }) {
  const { t } = useTranslation('home');

  return (
    <InfoCard icon={Signpost} label={t('nextDrive.label')} onPress={onPress}>
      <AppText variant="label">{text}</AppText>
    </InfoCard>
  );
}
