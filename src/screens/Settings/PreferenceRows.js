import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ListGroup } from '../../components/ListGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useAutoSave } from '../../hooks/useAutoSave';
import { useUnitFormats } from '../../hooks/useUnitFormats';
import { updateDeviceState, updateProfile } from '../../store/records';
import { selectThemePreference, selectProfile } from '../../store/selectors';
import { ChoiceRow } from './ChoiceRow';
import { LocationRow } from './LocationRow';

const THEMES = ['system', 'light', 'dark'];
const DISTANCE_UNITS = ['system', 'imperial', 'metric'];

export function PreferenceRows() {
  const { t } = useTranslation('settings');
  const saveChange = useAutoSave();
  const { unitSystem } = useUnitFormats();
  const { distanceUnit, hapticsOn } = useSelector(selectProfile);
  const theme = useSelector(selectThemePreference);

  return (
    <ListGroup>
      <ChoiceRow
        icon={SunMoon}
        title={t('theme.title')}
        subtitle={t(`theme.states.${theme}`)}
        options={THEMES.map(value => ({ value, label: t(`theme.options.${value}`) }))}
        value={theme}
        onChange={value => saveChange(updateDeviceState({ theme: value }))}
      />
      <ChoiceRow
        icon={Ruler}
        title={t('units.title')}
        subtitle={t(`units.states.${unitSystem.shortUnit.name}`)}
        options={DISTANCE_UNITS.map(value => ({ value, label: t(`units.options.${value}`) }))}
        value={distanceUnit}
        onChange={value => saveChange(updateProfile({ distanceUnit: value }))}
      />
      <SwitchRow
        icon={Vibrate}
        title={t('haptics.title')}
        subtitle={t('haptics.subtitle')}
        isOn={hapticsOn}
        onChange={isOn => saveChange(updateProfile({ hapticsOn: isOn }))}
      />
      <LocationRow />
    </ListGroup>
  );
}
