import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { getTopLimitKph } from '../../domain/routeFeatures';
import { convertDuration, convertLength, convertSpeed } from '../../domain/units';
import { useUnitFormats } from '../../hooks/useUnitFormats';
import { createStylesHook } from '../../theme';
import { UnavoidableNotice } from '../Routes/UnavoidableNotice';

/** The title and the route's figures. `name` is present once the route is saved. */
export function PreviewHeader({ route, name }) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const { unitSystem } = useUnitFormats();
  const topLimitKph = getTopLimitKph(route);

  return (
    <>
      <View style={styles.titles}>
        {name ? (
          <AppText variant="overline" color="textSecondary">
            {name}
          </AppText>
        ) : null}
        <AppText role="heading" variant="title">
          {t('preview.title')}
        </AppText>
      </View>
      <View style={styles.figures}>
        <Figure label={t('preview.time')} quantities={convertDuration(route.durationS)} />
        <Figure
          label={t('preview.distance')}
          quantities={[convertLength(route.distanceM, unitSystem)]}
        />
        {topLimitKph ? (
          <Figure
            label={t('preview.topLimit')}
            quantities={[convertSpeed(topLimitKph, unitSystem)]}
          />
        ) : null}
      </View>
      <UnavoidableNotice route={route} />
    </>
  );
}

function Figure({ label, quantities }) {
  const { t } = useTranslation('routes');
  const styles = useStyles();

  return (
    <View accessible style={styles.figure}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.quantities}>
        {quantities.map(({ value, unit }) => (
          <Fragment key={unit}>
            <AppText variant="display">{value}</AppText>
            <AppText color="textSecondary">{t(`units.${unit}`)}</AppText>
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  titles: { gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  figure: { flexGrow: 1 },
  quantities: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xxs },
}));
