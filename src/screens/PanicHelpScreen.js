import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccentedText } from '../components/AccentedText';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { ListGroup } from '../components/ListGroup';
import { Screen } from '../components/Screen/Screen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { createStylesHook } from '../theme';
import { useSupportActions } from './Drive/useSupportActions';
import { InfoCard } from '../components/InfoCard';

const INSTRUCTION_KEYS = ['lane', 'breath', 'signal', 'exit'];
const NOTES = [
  { key: 'emergency', icon: HeartPulse, tone: 'notice' },
  { key: 'shoulder', icon: SquareParking, tone: 'accent' },
  { key: 'support', icon: HeartHandshake, tone: 'success' },
];

export function PanicHelpScreen() {
  const { t } = useTranslation('drive');
  const styles = useStyles();
  const { reset, contacts } = useSupportActions();

  return (
    <Screen footer={<Button icon={reset.icon} label={reset.label} onPress={reset.onPress} />}>
      <ScreenHeader
        actions={
          <IconButton icon={contacts.icon} label={contacts.label} onPress={contacts.onPress} />
        }
        title={<AccentedText i18nKey="drive:panic.title" />}
        subtitle={t('panic.subtitle')}
      />
      <ListGroup>
        {INSTRUCTION_KEYS.map((key, index) => (
          <View key={key} accessible style={styles.instruction}>
            <AppText variant="display" color="accentText" align="center" style={styles.number}>
              {index + 1}
            </AppText>
            <View style={styles.text}>
              <AppText variant="heading">{t(`panic.instructions.${key}.title`)}</AppText>
              <AppText color="textSecondary">{t(`panic.instructions.${key}.text`)}</AppText>
            </View>
          </View>
        ))}
      </ListGroup>
      {NOTES.map(({ key, icon, tone }) => (
        <InfoCard key={key} icon={icon} tone={tone} label={t(`panic.notes.${key}.title`)}>
          <AppText>{t(`panic.notes.${key}.text`)}</AppText>
        </InfoCard>
      ))}
    </Screen>
  );
}

const useStyles = createStylesHook(({ isLargeText, spacing }) => ({
  instruction: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  number: { width: isLargeText ? 28 : 40 },
  text: { flex: 1, gap: 2 },
}));
