import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createStylesHook } from '../../theme';
import { AttachButton } from './AttachButton';
import { NavigatorButton } from './NavigatorButton';
import { SaveRouteButton } from './SaveRouteButton';

/** The disclaimer and the main action: attaching `route` when there is a `step`, else the navigator. */
export function RouteFooter({ route, step, onAttached }) {
  const { t } = useTranslation('routes');
  const styles = useStyles();

  return (
    <>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('disclaimer')}
      </AppText>
      {step ? (
        <AttachButton route={route} step={step} onAttached={onAttached} />
      ) : (
        <View style={styles.buttons}>
          <SaveRouteButton route={route} style={styles.save} />
          <NavigatorButton route={route} style={styles.navigator} />
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  save: { flexGrow: 1, paddingHorizontal: spacing.xs },
  navigator: { flexGrow: 2, maxWidth: '100%', paddingHorizontal: spacing.xs },
}));
