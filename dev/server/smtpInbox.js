import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that keeps each message in `messages`, newest first. */
export async function startSmtpInbox() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      readText(stream).then(source => {
        const code = source.match(/code is (\d+)/)?.[1];
        messages.unshift(
          ...envelope.rcptTo.map(({ address }) => ({ address, code, source })),
        );
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    closeInbox: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
