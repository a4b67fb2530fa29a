export const SAMPLE_GOALS = ['Visit Dad across the river', 'Drive to work on the highway'];

/** Each entry is [situation, level, title]. */
export const SAMPLE_STEPS = [
  ['bridges', 1, 'Park where you can see the bridge'],
  ['night', 1, 'Drive your own street at dusk'],
  ['bridges', 2, 'Cross short bridge'],
  ['highways', 2, 'Follow the road beside the highway'],
  ['bridges', 3, 'Cross Mill Bridge and come back'],
  ['night', 3, 'Drive to the shops after dark'],
  ['highways', 4, 'One highway exit on a Sunday morning'],
  ['bridges', 5, 'Cross the long bridge with Maya'],
  ['highways', 6, 'Three highway exits in light traffic'],
  ['night', 6, 'Drive home from Maya’s after dinner'],
  ['bridges', 7, 'Cross the long bridge on my own'],
  ['highways', 8, 'Take the highway to work'],
];

export const SAMPLE_NOTES_BY_COMFORT = {
  1: ['Pulled over halfway and did the reset. Got home on my own.', 'A hard one. I still went.'],
  2: ['Tight grip the whole way. Busier than I planned for.', 'A truck behind me rattled me.'],
  3: ['The first minute was the hardest, then it eased.', 'Breathing out slowly helped.'],
  4: ['Looking far ahead helped. Shoulders stayed down.', 'Over sooner than I expected.'],
  5: ['Noticed I was listening to the radio.', 'Felt ordinary, which was lovely.'],
};
