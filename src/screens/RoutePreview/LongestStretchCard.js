import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useUnitFormats } from '../../hooks/useUnitFormats';
import { joinFacts } from '../../i18n/unitFormats';
import { createStylesHook } from '../../theme';
import { describeExtent } from '../Routes/routeText';

export function LongestStretchCard({ stretch, isSelected, onPress }) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const formats = useUnitFormats();

  return (
    <Card isFlush isSelected={isSelected} style={styles.card}>
      <ListRow
        icon={Hourglass}
        tone="neutral"
        title={t('preview.longestStretch')}
        subtitle={joinFacts([
          describeExtent(t, formats, stretch),
          t('preview.startsAfter', { duration: formats.formatDuration(stretch.offsetS) }),
        ])}
        trailing={null}
        onPress={onPress}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ radii }) => ({
  card: { borderRadius: radii.row },
}));
