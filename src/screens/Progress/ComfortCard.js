import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Minus from 'lucide-react-native/icons/minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { WrapRow } from '../../components/WrapRow';
import { getComfortTrend } from '../../domain/comfortTrend';
import { useDateFormats } from '../../hooks/useDateFormats';
import { createStylesHook } from '../../theme';
import { ChartPager } from './ChartPager';
import { ComfortChart } from './ComfortChart';
import { ComfortList } from './ComfortList';
import { formatDateRange } from './dateText';

const PAGE_SIZE = 10;

/** Charts a non-empty list of `reflections`, newest first, one page at a time. */
export function ComfortCard({ reflections }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const { formatDate } = useDateFormats();
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const [isListShown, setIsListShown] = useState(false);
  const pageCount = Math.ceil(reflections.length / PAGE_SIZE);
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);
  // The oldest page overlaps its neighbour, so that it is full too.
  const page = reflections.slice(0, (pageIndex + 1) * PAGE_SIZE).slice(-PAGE_SIZE);
  const hasExpectations = page.some(({ expectedComfort }) => expectedComfort);
  const Content = isListShown ? ComfortList : ComfortChart;

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {t(hasExpectations ? 'chart.title' : 'chart.actualOnlyTitle')}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          style={pageCount > 1 ? styles.pagedCaption : null}
        >
          {t(`trends.${getComfortTrend(page)}`)}
        </AppText>
      </View>
      <Content reflections={[...page].reverse()} />
      {pageCount > 1 ? (
        <ChartPager
          label={formatDateRange({ t, formatDate }, page.at(-1).startedAt, page[0].startedAt)}
          pageIndex={pageIndex}
          pageCount={pageCount}
          onChange={setRequestedPageIndex}
        />
      ) : null}
      <WrapRow style={styles.footer}>
        {hasExpectations && !isListShown ? (
          <>
            <Tag tone="accent" icon={Minus} label={t('chart.actual')} />
            <Tag icon={Ellipsis} label={t('chart.expected')} />
          </>
        ) : null}
        <Touchable onPress={() => setIsListShown(!isListShown)} style={styles.toggle}>
          <AppText variant="smallLabel" color="accentText">
            {t(isListShown ? 'chart.showChart' : 'chart.showList')}
          </AppText>
        </Touchable>
      </WrapRow>
    </Card>
  );
}

const useStyles = createStylesHook(({ isLargeText, sizes, spacing, typography }) => ({
  header: { gap: spacing.xxs },
  // Keeps the pager under the thumb when the caption's length changes.
  pagedCaption: { minHeight: 2 * typography.caption.lineHeight },
  footer: { marginTop: isLargeText ? 0 : -spacing.xs, marginBottom: -spacing.xs },
  toggle: {
    minHeight: sizes.minTouchTarget,
    minWidth: sizes.minTouchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginLeft: 'auto',
  },
}));
