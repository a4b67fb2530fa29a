import { useState } from 'react';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { ProfessionalHelpBanner } from './ProfessionalHelpBanner';
import { SituationChips } from './SituationChips';
import { useOrderedSituations } from './useOrderedSituations';

/** A screen that shows bundled content for one situation at a time. */
export function SituationBrowser({ title, subtitle, initialSituation, renderContent }) {
  const situations = useOrderedSituations(initialSituation);
  const [situation, setSituation] = useState(situations[0]);

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle} />
      <SituationChips situations={situations} value={situation} onChange={setSituation} />
      <ProfessionalHelpBanner situation={situation} />
      {renderContent(situation)}
    </Screen>
  );
}
