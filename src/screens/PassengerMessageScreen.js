import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Signpost from 'lucide-react-native/icons/signpost';
import SquareParking from 'lucide-react-native/icons/square-parking';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import Wind from 'lucide-react-native/icons/wind';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AccentedText } from '../components/AccentedText';
import { AppText } from '../components/AppText';
import { Chip } from '../components/Chip';
import { GroupLabel } from '../components/GroupLabel';
import { Screen } from '../components/Screen/Screen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { WrapRow } from '../components/WrapRow';
import { useAutoSave } from '../hooks/useAutoSave';
import { updateDeviceState } from '../store/records';
import { selectDeviceState, selectStepById } from '../store/selectors';
import { createStylesHook } from '../theme';
import { MissingRecordScreen } from './MissingRecordScreen';
import { ShareTextButton } from './Summary/ShareTextButton';

const ICONS_BY_REQUEST = {
  quiet: VolumeOff,
  chat: MessageCircle,
  directions: Signpost,
  comments: Clock,
  breathing: Wind,
  stopping: SquareParking,
};
const DEFAULT_REQUESTS = ['comments', 'stopping'];
const CONFLICTING_REQUESTS = { quiet: 'chat', chat: 'quiet' };

export function PassengerMessageScreen({ route }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const saveChange = useAutoSave();
  const step = useSelector(state => selectStepById(state, route.params.stepId));
  const savedRequests = useSelector(state => selectDeviceState(state).passengerRequests);
  const [requests, setRequests] = useState(savedRequests ?? DEFAULT_REQUESTS);

  function handleToggle(request) {
    const nextRequests = requests.includes(request)
      ? requests.filter(other => other !== request)
      : [...requests.filter(other => other !== CONFLICTING_REQUESTS[request]), request];
    setRequests(nextRequests);
    saveChange(updateDeviceState({ passengerRequests: nextRequests }));
  }

  if (!step) {
    return <MissingRecordScreen type="step" />;
  }

  const message = formatMessage(t, step, requests);

  return (
    <Screen footer={<ShareTextButton label={t('passenger.share')} text={message} />}>
      <ScreenHeader
        title={<AccentedText i18nKey="progress:passenger.title" />}
        subtitle={t('passenger.subtitle')}
      />
      <GroupLabel title={t('passenger.requestsTitle')} />
      <WrapRow>
        {Object.entries(ICONS_BY_REQUEST).map(([request, icon]) => (
          <Chip
            key={request}
            role="checkbox"
            icon={icon}
            label={t(`passenger.requests.${request}.label`)}
            isSelected={requests.includes(request)}
            onPress={() => handleToggle(request)}
            style={styles.chip}
          />
        ))}
      </WrapRow>
      <GroupLabel title={t('preview')} />
      <View style={styles.bubble}>
        <AppText selectable>{message}</AppText>
      </View>
    </Screen>
  );
}

function formatMessage(t, step, requests) {
  const sentences = Object.keys(ICONS_BY_REQUEST)
    .filter(request => requests.includes(request))
    .map(request => t(`passenger.requests.${request}.sentence`));
  return [
    t('passenger.opening', { title: step.title }),
    [...sentences, t('passenger.closing')].join(' '),
  ].join('\n\n');
}

const useStyles = createStylesHook(({ colors, isLargeText, radii, spacing }) => ({
  chip: { flexGrow: 1, flexBasis: isLargeText ? '100%' : '40%', paddingHorizontal: spacing.xs },
  bubble: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xxs,
    backgroundColor: colors.accentSurface,
  },
}));
