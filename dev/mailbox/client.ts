export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

/** Returns the messages newest first, optionally only those addressed `to` one recipient. */
export async function fetchMessages(
  mailboxUrl: string,
  to?: string,
): Promise<MailMessage[]> {
  const query = new URLSearchParams(to === undefined ? {} : {to});
  const response = await fetch(`${mailboxUrl}/messages?${query}`);
  if (!response.ok) {
    throw new Error(`${response.url} answered HTTP ${response.status}`);
  }
  const body: {items: MailMessage[]} = await response.json();
  return body.items;
}

export function findSignInCode(message: MailMessage): string | undefined {
  return /\b\d{6}\b/.exec(message.text)?.[0];
}
