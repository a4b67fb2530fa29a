import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { SectionHeader } from '../../components/SectionHeader';
import { selectSituations, selectSuggestedTemplates } from '../../store/ladderSelectors';
import { ProfessionalHelpBanner } from './ProfessionalHelpBanner';
import { SituationChips } from './SituationChips';
import { TemplateList } from './TemplateList';

/** Suggested steps for one of the user's situations. Nothing is written until one is added. */
export function StepSuggestions() {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const situations = useSelector(selectSituations);
  const suggestedTemplates = useSelector(selectSuggestedTemplates);
  const [chosenSituation, setChosenSituation] = useState(null);
  const situation = situations.includes(chosenSituation) ? chosenSituation : situations[0];
  const templates = suggestedTemplates.filter(template => template.situation === situation);

  return (
    <>
      <SectionHeader
        title={t(`suggestions.titles.${situations.length === 1 ? situation : 'several'}`)}
        actionLabel={t('suggestions.browse')}
        onAction={() => navigation.navigate('StepLibrary', { situation })}
      />
      {situations.length > 1 ? (
        <SituationChips situations={situations} value={situation} onChange={setChosenSituation} />
      ) : null}
      {templates.length > 0 ? (
        <TemplateList templates={templates} />
      ) : (
        <AppText color="textSecondary">{t('suggestions.empty')}</AppText>
      )}
      <ProfessionalHelpBanner situation={situation} />
    </>
  );
}
