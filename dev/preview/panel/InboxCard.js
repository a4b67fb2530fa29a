import { useQuery } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { fetchJson } from '../devApi';
import { ListCard } from './Card';

const POLL_INTERVAL_MS = 2000;

/** Shows the mail of the address that last requested a sign-in code. */
export function InboxCard({ network }) {
  function fetchMail() {
    const request = network.requests.findLast(({ path }) => path.endsWith('/auth/request-code'));
    if (!request) {
      return [];
    }
    const to = request.body.email.trim().toLowerCase();
    return fetchJson(`/dev/mail?${new URLSearchParams({ to })}`);
  }

  const { data: messages = [] } = useQuery({
    queryKey: ['mail'],
    queryFn: fetchMail,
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
          {`To ${to}. ${text}`}
        </>
      ))}
    />
  );
}
