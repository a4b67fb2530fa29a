import { useQuery } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { fetchJson } from '../devApi';
import { ListCard } from './Card';

const POLL_INTERVAL_MS = 2000;

export function InboxCard() {
  const { data: messages = [] } = useQuery({
    queryKey: ['mail'],
    queryFn: () => fetchJson('/dev/mail'),
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <ListCard
      icon={Mail}
      title="Inbox"
      emptyText="Link an account with any address. Its code arrives here."
      items={messages.map(({ to, subject, text }) => (
        <>
          <strong>{subject}</strong>
          <details>
            <summary>{`To ${to}`}</summary>
            <pre>{text}</pre>
          </details>
        </>
      ))}
    />
  );
}
