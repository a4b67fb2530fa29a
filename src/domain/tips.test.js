import { pickTip } from './tips';

const tips = [
  { id: 'firstBridge', situation: 'bridges', minLevel: 1 },
  { id: 'laterBridge', situation: 'bridges', minLevel: 3 },
  { id: 'rain', situation: 'rain', minLevel: 1 },
];

function listRotation(input) {
  return [0, 1, 2].map(rotationIndex => pickTip({ tips, rotationIndex, ...input }).id);
}

it('cycles through the tips of the step’s situation up to its level', () => {
  const ids = listRotation({ step: { situation: 'bridges', level: 3 }, situations: ['rain'] });

  expect(ids).toEqual(['firstBridge', 'laterBridge', 'firstBridge']);
});

it('uses first-level tips of the chosen situations without a step', () => {
  const ids = listRotation({ situations: ['bridges', 'rain'] });

  expect(ids).toEqual(['firstBridge', 'rain', 'firstBridge']);
});

it('has no tip without a step or a situation', () => {
  expect(pickTip({ tips, situations: [], rotationIndex: 4 })).toBeUndefined();
});
