import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SITUATION_ICONS } from '../../components/situationIcons';
import { selectSituationTotals } from '../../store/progressSelectors';
import { formatTotals } from './formatTotals';

export function SituationList() {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const situationTotals = useSelector(selectSituationTotals);

  if (situationTotals.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('situations.title')} />
      <ListGroup>
        {situationTotals.map(({ situation, ...totals }) => (
          <ListRow
            key={situation}
            icon={SITUATION_ICONS[situation]}
            title={t(`common:situations.${situation}`)}
            subtitle={formatTotals(t, totals)}
            onPress={() => navigation.navigate('SituationProgress', { situation })}
          />
        ))}
      </ListGroup>
    </>
  );
}
