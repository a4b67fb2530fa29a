import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { WrapRow } from '../../components/WrapRow';
import { formatPhone } from '../../domain/phoneNumbers';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../services/ServicesContext';
import { createStylesHook, useTheme } from '../../theme';

const ACTION_MIN_WIDTH = 116;

export function ContactCard({ contact }) {
  const { t } = useTranslation('contacts');
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const { locale } = useServices();
  const openUrl = useOpenUrl();
  const { id, name, phone } = contact;
  const number = formatPhone(phone, locale.getRegion());

  return (
    <Card>
      <View style={styles.header}>
        {isLargeText ? null : <Avatar name={name} />}
        <View style={styles.text}>
          <AppText variant="label">{name}</AppText>
          <AppText selectable variant="caption" color="textSecondary">
            {number}
          </AppText>
        </View>
        <IconButton
          variant="muted"
          icon={Pencil}
          label={t('card.edit', { name })}
          onPress={() => navigation.navigate('ContactEditor', { contactId: id })}
        />
      </View>
      <WrapRow>
        <Button
          icon={Phone}
          label={t('card.call')}
          aria-label={t('card.callName', { name })}
          onPress={() => openUrl(`tel:${phone}`, t('card.callFailed', { number }))}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon={MessageCircle}
          label={t('card.message')}
          aria-label={t('card.messageName', { name })}
          onPress={() => openUrl(`sms:${phone}`, t('card.messageFailed', { number }))}
          style={styles.action}
        />
      </WrapRow>
    </Card>
  );
}

function Avatar({ name }) {
  const styles = useStyles();
  const [initial] = name.toUpperCase();
  // The first code point of an emoji, or of a script without case, may not stand on its own.
  const isCasedLetter = initial !== initial.toLowerCase();

  return (
    <View aria-hidden style={styles.avatar}>
      {isCasedLetter ? (
        <AppText variant="heading" color="accentText">
          {initial}
        </AppText>
      ) : (
        <Icon icon={UserRound} color="accentText" />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, fontScale, radii, spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  avatar: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentSurface,
  },
  text: { flex: 1, gap: 1 },
  action: {
    flexGrow: 1,
    flexBasis: ACTION_MIN_WIDTH * fontScale,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
  },
}));
