import { format } from 'date-fns/format';
import Bell from 'lucide-react-native/icons/bell';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useReducer } from 'react';
import { ListCard } from './Card';

const REFRESH_INTERVAL_MS = 500;

/** Lists what the fakes have recorded. They emit no events, so the lists refresh on a timer. */
export function ActivityCards({ services: { links, notifications, sharing } }) {
  const [, refreshLists] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(refreshLists, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <>
      <ListCard
        icon={ExternalLink}
        title="Opened links"
        emptyText="Navigator, call, message and mail links appear here."
        items={links.openedUrls.toReversed().map(url => (
          <a href={url} target="_blank" rel="noreferrer">
            {url}
          </a>
        ))}
      />
      <ListCard
        icon={Bell}
        title="Scheduled reminders"
        emptyText="Switch reminders on in Settings."
        items={notifications.getScheduledNotifications().map(({ body, triggerAt }) => (
          <>
            <strong>{format(triggerAt.getTime(), 'EEE d MMM, HH:mm')}</strong>
            {body}
          </>
        ))}
      />
      <ListCard
        icon={Share}
        title="Shared text"
        emptyText="Text appears here. Files are downloaded."
        items={sharing.sharedTexts.toReversed().map(text => (
          <pre>{text}</pre>
        ))}
      />
    </>
  );
}
