import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { createStylesHook, useTheme } from '../../theme';
import {
  buildAreaPath,
  buildCurvePath,
  CHART_HEIGHT,
  CHART_RATINGS,
  getRatingY,
  plotRatings,
} from './chartGeometry';

/** Draws the actual and expected comfort of `reflections`, which are oldest first. */
export function ComfortChart({ reflections }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const actualRatings = reflections.map(({ comfort }) => comfort);
  const expectedRatings = reflections.map(({ expectedComfort }) => expectedComfort);
  const actualPoints = plotRatings(actualRatings, width);
  const expectedPoints = plotRatings(expectedRatings, width);
  const gridPath = CHART_RATINGS.map(rating => `M0,${getRatingY(rating)}H${width}`).join('');

  return (
    <View
      accessible
      role="img"
      aria-label={t('chart.description', { ratings: actualRatings.join(', ') })}
      style={styles.chart}
    >
      {CHART_RATINGS.map(rating => (
        <AppText
          key={rating}
          variant="micro"
          color="textSecondary"
          style={[styles.axisLabel, { top: getRatingY(rating) }]}
        >
          {rating}
        </AppText>
      ))}
      <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Svg width="100%" height={CHART_HEIGHT} fill="none" strokeLinecap="round">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.accent} stopOpacity={0.2} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <G opacity={width > 0 ? 1 : 0}>
            <Path d={gridPath} stroke={colors.border} />
            <Path d={buildAreaPath(actualPoints)} fill={`url(#${gradientId})`} />
            <G stroke={colors.outline} strokeWidth={1.75}>
              <Path d={buildCurvePath(expectedPoints)} strokeDasharray={[3, 5]} />
              {expectedPoints.map(({ index, x, y }) => (
                <Circle key={index} cx={x} cy={y} r={3} fill={colors.surface} />
              ))}
            </G>
            <Path d={buildCurvePath(actualPoints)} stroke={colors.accentText} strokeWidth={3} />
            <G fill={colors.accentText} stroke={colors.surface} strokeWidth={2}>
              {actualPoints.map(({ index, x, y }) => (
                <Circle key={index} cx={x} cy={y} r={5} />
              ))}
            </G>
          </G>
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing, typography }) => ({
  chart: { paddingLeft: spacing.lg },
  axisLabel: { position: 'absolute', left: 0, marginTop: -typography.micro.lineHeight / 2 },
}));
