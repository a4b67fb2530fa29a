import { isCompletion } from '../../domain/reflections';
import { joinFacts } from '../../i18n/unitFormats';
import { formatComfort } from '../Progress/formatComfort';
import { formatDateRange } from '../Progress/formatDateRange';

/**
 * @typedef {object} SummaryDocument
 * @property {string} title
 * @property {string} subtitle
 * @property {Array<{heading: string, paragraphs: string[]}>} sections
 */

const joinLines = lines => lines.filter(Boolean).join('\n');
const listItems = items => joinLines(items.map(item => item && `• ${item}`));

function formatStep(t, title, { situation, level }) {
  const situationName = t(`common:situations.${situation}`);
  return `${title} ${t('progress:summary.stepDetails', { situation: situationName, level })}`;
}

function formatExpectations(t, { comparedCount, easierCount, harderCount }) {
  const sameCount = comparedCount - easierCount - harderCount;
  return t('progress:summary.expectations', { easierCount, sameCount, harderCount });
}

function formatReflection({ t, formatDate }, reflection, includesNotes) {
  const outcome = isCompletion(reflection) && t('progress:history.completion');
  return joinLines([
    joinFacts([formatDate(reflection.startedAt), outcome]),
    formatStep(t, reflection.stepTitle, reflection),
    formatComfort(t, reflection),
    includesNotes && reflection.note && t('progress:summary.note', { note: reflection.note }),
  ]);
}

function formatReflections(formats, { listedReflections, reflectionCount }, includesNotes) {
  const { t } = formats;
  const listedCount = listedReflections.length;
  const introduction = joinLines([
    listedCount > 0 && t('progress:summary.scale'),
    listedCount < reflectionCount && t('progress:summary.truncated', { listedCount }),
  ]);
  return [
    introduction,
    ...listedReflections.map(reflection => formatReflection(formats, reflection, includesNotes)),
  ];
}

/**
 * Words the result of summarizePeriod. The preview and the shared text both come from this.
 * @returns {SummaryDocument}
 */
export function buildSummaryDocument(formats, { summary, profile, includesNotes }) {
  const { t, formatDate } = formats;
  const { startDate, endDate, activeStep, completedCount, expectations } = summary;
  const paragraphsBySection = {
    situations: [profile.situations.map(name => t(`common:situations.${name}`)).join(', ')],
    goals: [listItems(profile.goals)],
    steps: [
      listItems([
        completedCount > 0 && t('progress:summary.completed', { count: completedCount }),
        activeStep &&
          t('progress:summary.activeStep', { step: formatStep(t, activeStep.title, activeStep) }),
      ]),
    ],
    period: [
      listItems([
        t('progress:summary.reflectionCount', { count: summary.reflectionCount }),
        summary.exerciseCount > 0 &&
          t('progress:summary.exerciseCount', { count: summary.exerciseCount }),
        expectations.comparedCount > 0 && formatExpectations(t, expectations),
      ]),
    ],
    reflections: formatReflections(formats, summary, includesNotes),
  };

  return {
    title: t('progress:summary.documentTitle'),
    subtitle: startDate
      ? formatDateRange(formats, startDate, endDate)
      : t('progress:summary.allTime', { date: formatDate(endDate) }),
    sections: Object.entries(paragraphsBySection)
      .map(([key, paragraphs]) => ({
        heading: t(`progress:summary.sections.${key}`),
        paragraphs: paragraphs.filter(Boolean),
      }))
      .filter(({ paragraphs }) => paragraphs.length > 0),
  };
}

/** @param {SummaryDocument} summaryDocument */
export function formatSummaryText({ title, subtitle, sections }) {
  return [
    joinLines([title, subtitle]),
    ...sections.map(({ heading, paragraphs }) =>
      joinLines([heading.toUpperCase(), paragraphs.join('\n\n')]),
    ),
  ].join('\n\n');
}
