import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChoiceTile } from '../../components/ChoiceTile';
import { WrapRow } from '../../components/WrapRow';
import { MAX_LEVEL, MIN_LEVEL } from '../../domain/ladder';
import { createStylesHook } from '../../theme';

const LEVELS = Array.from({ length: MAX_LEVEL }, (_, index) => MIN_LEVEL + index);

export function LevelPicker({ value, onChange }) {
  const { t } = useTranslation('practice');
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <AppText variant="label">{t('editor.level')}</AppText>
      <AppText variant="caption" color="textSecondary">
        {t('editor.levelHelp')}
      </AppText>
      <WrapRow role="radiogroup" aria-label={t('editor.level')} style={styles.grid}>
        {LEVELS.map(level => (
          <ChoiceTile
            key={level}
            role="radio"
            aria-label={t('level', { level })}
            isSelected={level === value}
            onPress={() => onChange(level)}
            style={styles.tile}
          >
            <AppText variant="heading" color={level === value ? 'accentText' : 'text'}>
              {level}
            </AppText>
          </ChoiceTile>
        ))}
      </WrapRow>
    </View>
  );
}

const useStyles = createStylesHook(({ sizes, spacing }) => ({
  field: { gap: 2, marginVertical: spacing.xs },
  grid: { marginTop: spacing.xs },
  tile: {
    flexGrow: 1,
    flexBasis: '17%',
    minHeight: sizes.buttonHeight,
    justifyContent: 'center',
    paddingHorizontal: 0,
  },
}));
