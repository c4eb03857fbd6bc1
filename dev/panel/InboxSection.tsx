import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { Mail } from '../../server/auth/mailer';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_MAIL_COUNT = 3;

export function InboxSection() {
  const { data: mails = [] } = useQuery({
    queryKey: ['inbox'],
    queryFn: async () => (await axios.get<Mail[]>('/dev/inbox')).data,
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <section>
      <h2>Inbox</h2>
      {mails.length === 0 && (
        <p>Sign in with any email. Its code arrives here.</p>
      )}
      {mails.slice(0, VISIBLE_MAIL_COUNT).map(({ to, subject }, index) => (
        <article key={mails.length - index}>
          {subject}
          <small>{to}</small>
        </article>
      ))}
    </section>
  );
}
