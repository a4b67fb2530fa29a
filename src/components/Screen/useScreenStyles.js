import { createStylesHook } from '../../theme';

/** The padding and rhythm that all kinds of screen share. */
export const useScreenStyles = createStylesHook(({ colors, sizes, spacing }) => ({
  scrollContainer: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  centered: { justifyContent: 'center' },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: spacing.xs,
  },
  dividedFooter: { boxShadow: `0px -1px 0px ${colors.border}` },
}));
