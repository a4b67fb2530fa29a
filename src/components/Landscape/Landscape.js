import { memo } from 'react';
import { View, useWindowDimensions } from 'react-native';
import Svg from 'react-native-svg';
import { landscapePalettes } from '../../theme/landscapePalettes';
import { SCENES } from './scenes';
import { Sky } from './Sky';
import { DistantRoad, Hills, Meadow, Mountains, Road, Trees } from './terrain';
import { useLandscapePeriod } from './useLandscapePeriod';

const SCENE_WIDTH = 350;
const SCENE_HEIGHT = 170;

/** The scene for `situation` at this time of day; a quiet road without one. */
export const Landscape = memo(function Landscape({ situation, height }) {
  const period = useLandscapePeriod(situation);
  const windowWidth = useWindowDimensions().width;
  const palette = landscapePalettes[period];
  const { Weather, Water, Ground, Foreground } = SCENES[situation] ?? {};
  // A tall frame gets more sky instead of losing the sides of the scene.
  const viewHeight = Math.max(SCENE_HEIGHT, (SCENE_WIDTH * height) / windowWidth);

  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 ${SCENE_HEIGHT - viewHeight} ${SCENE_WIDTH} ${viewHeight}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Sky palette={palette} hasStars={period === 'evening'} />
        {Weather ? <Weather palette={palette} /> : null}
        <Mountains palette={palette} />
        {Water ? <Water palette={palette} /> : <Meadow palette={palette} />}
        <Hills palette={palette} />
        {Water ? null : <DistantRoad palette={palette} />}
        {Ground ? <Ground palette={palette} /> : null}
        <Road palette={palette} />
        <Trees palette={palette} />
        {Foreground ? <Foreground palette={palette} /> : null}
      </Svg>
    </View>
  );
});
