import { isCompletion } from '../../domain/reflections';
import { joinFacts } from '../../i18n/unitFormats';
import { formatDateRange } from '../Progress/dateText';
import { formatComfort } from '../Progress/formatComfort';

/**
 * @typedef {object} SummarySection
 * @property {string} heading
 * @property {string} text
 * @property {string[]} items Shown with bullets.
 * @property {Array<{title: string, text: string}>} entries
 *
 * @typedef {{title: string, subtitle: string, sections: SummarySection[]}} SummaryDocument
 */

const joinLines = lines => lines.filter(Boolean).join('\n');

function formatStep(t, title, { situation, level }) {
  const situationName = t(`common:situations.${situation}`);
  return `${title} ${t('progress:summary.stepDetails', { situation: situationName, level })}`;
}

function listStepFacts(t, { completedCount, activeStep }) {
  return [
    completedCount > 0 && t('progress:summary.completed', { count: completedCount }),
    activeStep &&
      t('progress:summary.activeStep', { step: formatStep(t, activeStep.title, activeStep) }),
  ].filter(Boolean);
}

function listPeriodFacts(t, { reflectionCount, exerciseCount, expectations }) {
  const { comparedCount, easierCount, harderCount } = expectations;
  const sameCount = comparedCount - easierCount - harderCount;
  return [
    t('progress:summary.reflectionCount', { count: reflectionCount }),
    exerciseCount > 0 && t('progress:summary.exerciseCount', { count: exerciseCount }),
    comparedCount > 0 &&
      t('progress:summary.expectations', { easierCount, sameCount, harderCount }),
  ].filter(Boolean);
}

function buildReflectionEntry({ t, formatDate }, reflection, includesNotes) {
  const outcome = isCompletion(reflection) && t('progress:history.completion');
  return {
    title: joinFacts([formatDate(reflection.startedAt), outcome]),
    text: joinLines([
      formatStep(t, reflection.stepTitle, reflection),
      formatComfort(t, reflection),
      includesNotes && reflection.note && t('progress:summary.note', { note: reflection.note }),
    ]),
  };
}

/**
 * Words the result of summarizePeriod. The preview and the shared text both come from this.
 * @returns {SummaryDocument}
 */
export function buildSummaryDocument(formats, { summary, profile, includesNotes }) {
  const { t, formatDate } = formats;
  const { startDate, endDate, listedReflections, reflectionCount } = summary;
  const listedCount = listedReflections.length;
  const contentBySection = {
    situations: { text: profile.situations.map(name => t(`common:situations.${name}`)).join(', ') },
    goals: { items: profile.goals },
    steps: { items: listStepFacts(t, summary) },
    period: { items: listPeriodFacts(t, summary) },
    reflections: {
      text: joinLines([
        listedCount > 0 && t('progress:summary.scale'),
        listedCount < reflectionCount && t('progress:summary.truncated', { listedCount }),
      ]),
      entries: listedReflections.map(item => buildReflectionEntry(formats, item, includesNotes)),
    },
  };

  return {
    title: t('progress:summary.documentTitle'),
    subtitle: startDate
      ? formatDateRange(formats, startDate, endDate)
      : t('progress:summary.allTime', { date: formatDate(endDate) }),
    sections: Object.entries(contentBySection)
      .map(([key, { text = '', items = [], entries = [] }]) => ({
        heading: t(`progress:summary.sections.${key}`),
        text,
        items,
        entries,
      }))
      .filter(({ text, items }) => text !== '' || items.length > 0),
  };
}

function formatSection({ heading, text, items, entries }) {
  return [
    joinLines([heading.toUpperCase(), text, ...items.map(item => `• ${item}`)]),
    ...entries.map(entry => joinLines([entry.title, entry.text])),
  ].join('\n\n');
}

/** @param {SummaryDocument} summaryDocument */
export function formatSummaryText({ title, subtitle, sections }) {
  return [joinLines([title, subtitle]), ...sections.map(formatSection)].join('\n\n');
}
