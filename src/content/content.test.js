import { isStepTitleValid } from '../domain/ladder';
import { SITUATIONS } from '../domain/situations';
import { createI18n } from '../i18n/createI18n';
import { STEP_TEMPLATES } from './stepTemplates';
import { TIPS } from './tips';

describe.each(SITUATIONS)('%s', situation => {
  it('has three templates at level 1 and then one for each level, in order', () => {
    const templates = STEP_TEMPLATES.filter(template => template.situation === situation);

    expect(templates.map(({ level }) => level)).toEqual([1, 1, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  it('has eight tips, starting at level 1', () => {
    const tips = TIPS.filter(tip => tip.situation === situation);

    expect(tips).toHaveLength(8);
    expect(tips[0].minLevel).toBe(1);
  });
});

describe.each(['US', 'GB'])('the text for %s', region => {
  const i18n = createI18n(region);
  const titleKeys = STEP_TEMPLATES.map(({ id }) => `steps:${id}`);
  const keys = [...titleKeys, ...TIPS.map(({ id }) => `tips:${id}`)];
  const texts = keys.map(key => i18n.t(key));

  it('exists for every template and tip', () => {
    expect(keys.filter(key => !i18n.exists(key))).toEqual([]);
  });

  it('has titles that a step can store', () => {
    expect(titleKeys.filter(key => !isStepTitleValid(i18n.t(key)))).toEqual([]);
  });

  it('has no duplicate', () => {
    expect(new Set(texts).size).toBe(texts.length);
  });

  it('does not depend on the driving side', () => {
    expect(texts.filter(text => /\b(left|right)\b/i.test(text))).toEqual([]);
  });

  it('avoids words of judgment and pressure', () => {
    expect(texts.filter(text => /\b(safe|deeply|challenge|streak|fail)/i.test(text))).toEqual([]);
  });
});
