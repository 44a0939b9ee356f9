import {type ReactElement, useEffect, useState} from 'react';
import {
  fetchMessages,
  findSignInCode,
  type MailMessage,
} from '../../../mailbox/client';
import {DEMO_EMAIL} from '../../../seed/demoAccount';
import {MAILBOX_PATH} from '../../paths';
import {Section} from '../controls';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_MESSAGE_COUNT = 3;

export function MailboxSection(): ReactElement {
  const [messages, setMessages] = useState<MailMessage[] | null>([]);

  useEffect(() => {
    const timer = setInterval(
      () =>
        fetchMessages(MAILBOX_PATH).then(setMessages, () => setMessages(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <Section title="Mailbox">
      <p className="hint">
        Sign in as <b>{DEMO_EMAIL}</b> for a rider with history, or with any
        other address for a new one. The code arrives here.
      </p>
      {messages === null && <p role="alert">The mailbox is not running.</p>}
      {messages?.slice(0, VISIBLE_MESSAGE_COUNT).map((message, index) => (
        <div key={index} className="row message" title={message.text}>
          <span>{message.to}</span>
          <code>{findSignInCode(message) ?? message.subject}</code>
        </div>
      ))}
    </Section>
  );
}
