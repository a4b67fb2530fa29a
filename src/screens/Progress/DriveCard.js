import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ComfortFace } from '../../components/ComfortFace';
import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { isCompletion, isReflected } from '../../domain/reflections';
import { useDateFormats } from '../../hooks/useDateFormats';
import { joinFacts } from '../../i18n/unitFormats';
import { createStylesHook, useTheme } from '../../theme';

/** A drive session in the history. It opens the reflection, to edit, add or delete it. */
export function DriveCard({ session }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const { formatDay } = useDateFormats();
  const { id, stepTitle, startedAt, comfort, note } = session;
  const hasReflection = isReflected(session);
  const rating = hasReflection ? t(`common:comfort.${comfort}`) : t('history.notReflected');
  const icon = hasReflection ? (
    <ComfortFace comfort={comfort} color="accentText" />
  ) : (
    <Icon icon={CircleDashed} size={32} color="outline" />
  );

  return (
    <Card
      onPress={() => navigation.navigate('Reflection', { driveSessionId: id })}
      style={styles.card}
    >
      {isLargeText ? null : <View style={styles.icon}>{icon}</View>}
      <View style={styles.text}>
        <AppText variant="label">{stepTitle}</AppText>
        <AppText variant="caption" color="textSecondary">
          {joinFacts([formatDay(startedAt), rating])}
        </AppText>
        {note ? <AppText style={styles.detail}>{note}</AppText> : null}
        {hasReflection ? null : (
          <AppText variant="smallLabel" color="accentText" style={styles.detail}>
            {t('history.addReflection')}
          </AppText>
        )}
        {isCompletion(session) ? (
          <View style={styles.tag}>
            <Tag tone="success" icon={CircleCheck} label={t('history.completion')} />
          </View>
        ) : null}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  card: { flexDirection: 'row', paddingVertical: 14 },
  icon: { padding: spacing.xxs },
  text: { flex: 1, gap: 1 },
  detail: { marginTop: spacing.xxs },
  tag: { flexDirection: 'row', marginTop: spacing.xs },
}));
