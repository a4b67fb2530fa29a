import { subDays } from 'date-fns/subDays';
import { LONGEST_TEXT } from '../../../dev/sampleData/longestText';
import { summarizePeriod } from '../../domain/summary';
import { createI18n } from '../../i18n/createI18n';
import { createDateFormats } from '../../i18n/dateFormats';
import { buildSummaryDocument, formatSummaryText } from './summaryText';

const NOW = new Date('2027-01-09T09:00Z');

function createReflection(ageDays, fields) {
  return {
    stepTitle: 'Cross short bridge',
    situation: 'bridges',
    level: 2,
    startedAt: subDays(NOW, ageDays).toISOString(),
    comfort: 3,
    outcome: 'repeat',
    ...fields,
  };
}

function createText({ period = 'month', includesNotes = false, timeZone = 'UTC', ...lists }) {
  const { t } = createI18n('US');
  const { formatDate } = createDateFormats({ t, region: 'US', timeZone });
  const emptyLists = { ladder: [], reflections: [], exerciseSessions: [] };
  const summary = summarizePeriod({ period, now: NOW, timeZone, ...emptyLists, ...lists });
  const profile = { situations: ['bridges', 'rain'], goals: ['Visit Dad'] };
  return formatSummaryText(
    buildSummaryDocument({ t, formatDate }, { summary, profile, includesNotes }),
  );
}

it('words a period for a reader who does not know the app', () => {
  const text = createText({
    includesNotes: true,
    ladder: [
      { title: 'Cross short bridge', situation: 'bridges', level: 2, status: 'completed' },
      { title: 'Drive in drizzle', situation: 'rain', level: 3, status: 'active' },
    ],
    reflections: [
      createReflection(1, { expectedComfort: 2, comfort: 4, outcome: 'complete', note: 'Calm.' }),
      createReflection(3),
    ],
    exerciseSessions: [{ startedAt: NOW.toISOString() }],
  });

  expect(text.replace(/\u00A0/g, ' ')).toBe(`My driving practice
Dec 10, 2026 – Jan 9, 2027

WHAT I’M WORKING ON
Bridges, Rain

WHAT I’D LIKE TO DO
• Visit Dad

MY STEPS
• 1 step completed so far
• Current step: Drive in drizzle (Rain, level 3)

IN THIS PERIOD
• 2 reflections
• 1 breathing exercise
• Compared with what I expected: 1 easier, 0 the same, 0 harder

HOW IT FELT
I rate comfort from 1 (very tense) to 5 (at ease), and steps from level 1 (familiar) to 10.

Jan 8, 2027 · Marked complete
Cross short bridge (Bridges, level 2)
Expected 2 (Tense), felt 4 (Steady)
“Calm.”

Jan 6, 2027
Cross short bridge (Bridges, level 2)
Felt 3 (Okay)`);
});

it.each([
  ['week', 1],
  ['month', 3],
  ['all', 4],
])('counts only the reflections of the period "%s"', (period, expectedCount) => {
  const reflections = [7, 8, 30, 31].map(ageDays => createReflection(ageDays));

  expect(createText({ period, reflections })).toContain(`• ${expectedCount} reflection`);
});

it('lists the latest 50 of a longer history, and says so', () => {
  const reflections = Array.from({ length: 1825 }, (_, ageDays) => createReflection(ageDays));

  const text = createText({ period: 'all', reflections });

  expect(text.match(/^Felt/gm)).toHaveLength(50);
  expect(text).toContain('1,825 reflections');
  expect(text).toContain('These are the latest 50.');
});

it.each([
  ['at their length limits', LONGEST_TEXT.stepTitle, LONGEST_TEXT.reflectionNote],
  [
    'that look like templates',
    '{{level}} $t(common:tabs.Home)',
    '{{note}} $& $t(common:tabs.Home)',
  ],
])('keeps a title and a note %s unchanged', (_, title, note) => {
  const text = createText({
    includesNotes: true,
    ladder: [{ title, situation: 'rain', level: 3, status: 'active' }],
    reflections: [createReflection(1, { stepTitle: title, note })],
  });

  expect(text).toContain(`Current step: ${title} (Rain, level 3)`);
  expect(text).toContain(`${title} (Bridges, level 2)\nFelt 3 (Okay)\n“${note}”`);
});
