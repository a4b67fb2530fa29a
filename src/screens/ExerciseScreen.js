import { useState } from 'react';
import { ThemeProvider } from '../theme';
import { ExercisePlayer } from './Exercise/ExercisePlayer';
import { useMotionLockEffect } from '../hooks/useMotionLockEffect';

/** The player is dark in both themes. Each run is a new exercise session. */
export function ExerciseScreen({ navigation, route }) {
  const [runIndex, setRunIndex] = useState(0);
  useMotionLockEffect(navigation.goBack);

  return (
    <ThemeProvider preference="dark">
      <ExercisePlayer
        key={runIndex}
        kind={route.params.kind}
        onRepeat={() => setRunIndex(runIndex + 1)}
        onDone={navigation.goBack}
      />
    </ThemeProvider>
  );
}
