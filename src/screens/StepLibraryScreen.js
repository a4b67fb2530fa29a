import { useTranslation } from 'react-i18next';
import { AccentedText } from '../components/AccentedText';
import { STEP_TEMPLATES } from '../content/stepTemplates';
import { SituationBrowser } from './Practice/SituationBrowser';
import { TemplateList } from './Practice/TemplateList';

export function StepLibraryScreen({ route }) {
  const { t } = useTranslation('practice');

  return (
    <SituationBrowser
      title={<AccentedText i18nKey="practice:library.title" />}
      subtitle={t('library.subtitle')}
      initialSituation={route.params?.situation}
      renderContent={situation => (
        <TemplateList
          templates={STEP_TEMPLATES.filter(template => template.situation === situation)}
        />
      )}
    />
  );
}
