export function createFakeHaptics() {
  const playedCues = [];

  return {
    playCue(cue) {
      playedCues.push(cue);
    },

    playedCues,
  };
}
