import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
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
  const isEveryDay = DAYS_OF_WEEK.every(day => value.includes(day));

  function handleToggle(day) {
    onChange(value.includes(day) ? value.filter(other => other !== day) : [...value, day]);
  }

  return (
    <WrapRow>
      {DAYS_OF_WEEK.map(day => (
        <DayTile
          key={day}
          label={t(`days.short.${day}`)}
          aria-label={t(`days.long.${day}`)}
          isSelected={value.includes(day)}
          onPress={() => handleToggle(day)}
        />
      ))}
      <DayTile
        label={t('days.all')}
        aria-label={t('days.allLabel')}
        isSelected={isEveryDay}
        onPress={() => onChange(isEveryDay ? [] : DAYS_OF_WEEK)}
      />
    </WrapRow>
  );
}

function DayTile({ label, isSelected, ...tileProps }) {
  const styles = useStyles();

  return (
    <ChoiceTile role="checkbox" isSelected={isSelected} style={styles.tile} {...tileProps}>
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={16}
        color={isSelected ? 'accentText' : 'outline'}
      />
      <AppText variant="smallLabel" color={isSelected ? 'accentText' : 'text'}>
        {label}
      </AppText>
    </ChoiceTile>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  tile: { flexGrow: 1, flexBasis: isLargeText ? '40%' : '20%' },
}));
