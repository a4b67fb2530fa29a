import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AccentedText } from '../components/AccentedText';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { CheckboxRow } from '../components/CheckboxRow';
import { GroupLabel } from '../components/GroupLabel';
import { Screen } from '../components/Screen/Screen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { useAutoSave } from '../hooks/useAutoSave';
import { updateDeviceState } from '../store/records';
import { selectDeviceState, selectStepById } from '../store/selectors';
import { createStylesHook } from '../theme';
import { MissingRecordScreen } from './Practice/MissingRecordScreen';
import { ShareTextButton } from './Summary/ShareTextButton';

const REQUESTS = ['quiet', 'chat', 'directions', 'comments', 'breathing', 'stopping'];
const DEFAULT_REQUESTS = ['comments', 'stopping'];
const CONFLICTING_REQUESTS = { quiet: 'chat', chat: 'quiet' };

export function PassengerMessageScreen({ route }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const saveChange = useAutoSave();
  const step = useSelector(state => selectStepById(state, route.params.stepId));
  const savedRequests = useSelector(state => selectDeviceState(state).passengerRequests);
  const [requests, setRequests] = useState(savedRequests ?? DEFAULT_REQUESTS);

  function handleToggle(request, isChecked) {
    const nextRequests = isChecked
      ? [...requests.filter(other => other !== CONFLICTING_REQUESTS[request]), request]
      : requests.filter(other => other !== request);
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
      <View style={styles.bubble}>
        <AppText selectable>{message}</AppText>
      </View>
      <GroupLabel title={t('passenger.requestsTitle')} />
      <Card style={styles.requests}>
        {REQUESTS.map(request => (
          <CheckboxRow
            key={request}
            label={t(`passenger.requests.${request}.label`)}
            isChecked={requests.includes(request)}
            onChange={isChecked => handleToggle(request, isChecked)}
          />
        ))}
      </Card>
    </Screen>
  );
}

function formatMessage(t, step, requests) {
  const sentences = REQUESTS.filter(request => requests.includes(request)).map(request =>
    t(`passenger.requests.${request}.sentence`),
  );
  return [
    t('passenger.opening', { title: step.title }),
    [...sentences, t('passenger.closing')].join(' '),
  ].join('\n\n');
}

const useStyles = createStylesHook(({ colors, isLargeText, radii, spacing }) => ({
  bubble: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xxs,
    backgroundColor: colors.accentSurface,
  },
  requests: { gap: isLargeText ? spacing.xs : 0, padding: spacing.xs },
}));
