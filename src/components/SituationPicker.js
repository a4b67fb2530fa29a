import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SITUATIONS } from '../domain/situations';
import { createStylesHook } from '../theme';
import { AppText } from './AppText';
import { ChoiceTile } from './ChoiceTile';
import { Icon } from './Icon';
import { SITUATION_ICONS } from './situationIcons';

/** A grid of checkboxes for the nine situations. `onChange` receives them in the grid's order. */
export function SituationPicker({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function handleToggle(toggled) {
    onChange(
      value.includes(toggled)
        ? value.filter(situation => situation !== toggled)
        : SITUATIONS.filter(situation => situation === toggled || value.includes(situation)),
    );
  }

  return (
    <View style={styles.grid}>
      {SITUATIONS.map(situation => {
        const isSelected = value.includes(situation);
        const color = isSelected ? 'accentText' : 'text';
        return (
          <ChoiceTile
            key={situation}
            role="checkbox"
            isSelected={isSelected}
            onPress={() => handleToggle(situation)}
            style={styles.tile}
          >
            <Icon icon={SITUATION_ICONS[situation]} size={30} color={color} />
            <AppText variant="smallLabel" color={color} style={styles.label}>
              {t(`situations.${situation}`)}
            </AppText>
            {isSelected ? (
              <View style={styles.check}>
                <Icon icon={CircleCheck} size={18} color={color} />
              </View>
            ) : null}
          </ChoiceTile>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: isLargeText
    ? { width: '100%' }
    : {
        flexGrow: 1,
        flexBasis: '30%',
        minWidth: 100,
        minHeight: 116,
        justifyContent: 'center',
        gap: spacing.xs,
      },
  label: isLargeText ? { flex: 1 } : { textAlign: 'center', paddingHorizontal: 2 },
  check: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
