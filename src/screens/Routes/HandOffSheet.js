import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet/Sheet';
import { hasUnsupportedAvoidance, hasViaPointOverflow } from '../../domain/navigatorUrl';
import { createStylesHook } from '../../theme';
import { describeViaPoints } from './routeText';

export function HandOffSheet({ route, onOpen, onClose }) {
  const { t } = useTranslation('routes');
  const hasViaPoints = route.viaPoints.length > 0;
  const isOverflowing = hasViaPointOverflow(route);
  const isAvoidanceLost = hasUnsupportedAvoidance(route.avoidance);

  return (
    <Sheet title={t('handOff.title')} message={t('handOff.message')} onClose={onClose}>
      {hasViaPoints ? (
        <HandOffChoice
          label={isOverflowing ? t('handOff.keepClose') : t('handOff.keepRoute')}
          detail={describeViaPoints(t, route)}
          isCaveat={isOverflowing}
          onPress={() => onOpen({ hasViaPoints: true })}
        />
      ) : null}
      {route.isLoop ? null : (
        <HandOffChoice
          variant={hasViaPoints ? 'secondary' : 'primary'}
          label={hasViaPoints ? t('handOff.onlyStops') : t('handOff.continue')}
          detail={
            isAvoidanceLost ? t('handOff.unsupportedAvoidance') : t('handOff.onlyStopsDetail')
          }
          isCaveat={isAvoidanceLost}
          onPress={() => onOpen({ hasViaPoints: false })}
        />
      )}
      <Button variant="link" label={t('common:actions.cancel')} onPress={onClose} />
    </Sheet>
  );
}

function HandOffChoice({ detail, isCaveat, ...buttonProps }) {
  const styles = useStyles();

  return (
    <View style={styles.choice}>
      <Button accessibilityHint={detail} {...buttonProps} />
      <AppText variant="caption" color={isCaveat ? 'noticeText' : 'textSecondary'} align="center">
        {detail}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  choice: { gap: spacing.xs, marginTop: spacing.xxs },
}));
