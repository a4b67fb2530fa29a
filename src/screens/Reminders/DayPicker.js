import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ChoiceTile } from '../../components/ChoiceTile';
import { Icon } from '../../components/Icon';
import { WrapRow } from '../../components/WrapRow';
import { DAYS_OF_WEEK } from '../../domain/reminders';
import { createStylesHook } from '../../theme';

/** A checkbox for each day of the week. `value` holds values of Date#getDay. */
export function DayPicker({ value, onChange }) {
  const { t } = useTranslation('settings');
  const styles = useStyles();

  function handleToggle(day) {
    onChange(value.includes(day) ? value.filter(other => other !== day) : [...value, day].sort());
  }

  return (
    <WrapRow>
      {DAYS_OF_WEEK.map(day => {
        const isSelected = value.includes(day);
        return (
          <ChoiceTile
            key={day}
            role="checkbox"
            aria-label={t(`days.long.${day}`)}
            isSelected={isSelected}
            onPress={() => handleToggle(day)}
            style={styles.tile}
          >
            <Icon
              icon={isSelected ? Check : Minus}
              size={16}
              color={isSelected ? 'accentText' : 'outline'}
            />
            <AppText variant="smallLabel" color={isSelected ? 'accentText' : 'text'}>
              {t(`days.short.${day}`)}
            </AppText>
          </ChoiceTile>
        );
      })}
    </WrapRow>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  tile: { flexGrow: 1, flexBasis: isLargeText ? '40%' : '20%' },
}));
