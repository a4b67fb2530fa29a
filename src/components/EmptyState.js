import { AppText } from './AppText';
import { LandscapeCard } from './LandscapeCard';

/** Says why a view is empty and what to do next. `children` are its actions. */
export function EmptyState({ title, message, situation, children }) {
  return (
    <LandscapeCard situation={situation} actions={children}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </LandscapeCard>
  );
}
