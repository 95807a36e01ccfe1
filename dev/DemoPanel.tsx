import { useQuery } from '@tanstack/react-query';

import { type Demo, fetchEmails, signInAs } from './devApi';

const SHOWN_EMAIL_COUNT = 3;

/** The account picker and mailbox. It starts open when there is room beside the app. */
export function DemoPanel({ demo }: { demo: Demo }) {
  const { data: emails = [] } = useQuery({
    queryKey: ['emails'],
    queryFn: fetchEmails,
    refetchInterval: 2_000,
  });

  return (
    <details className="demo-panel" open={matchMedia('(min-width: 1040px)').matches}>
      <summary>Demo</summary>
      <section>
        <h2>Sign in as</h2>
        {demo.accounts.map(({ role, displayName, email }) => (
          <button key={email} onClick={() => signInAs(email)}>
            <b>{role}</b> {displayName}
          </button>
        ))}
        <h2>Payment password</h2>
        <code>{demo.pin}</code>
        <h2>Queue codes</h2>
        {Object.entries(demo.queueCodes).map(([description, queueCode]) => (
          <p key={queueCode}>
            <code>{queueCode}</code> {description}
          </p>
        ))}
        <h2>Mailbox</h2>
        {emails.length === 0 && <p>Sign in with any address. Its code appears here.</p>}
        {emails
          .slice(-SHOWN_EMAIL_COUNT)
          .reverse()
          .map(({ recipient, subject }, index) => (
            <p key={index}>
              <b>{subject}</b> {recipient}
            </p>
          ))}
      </section>
    </details>
  );
}
