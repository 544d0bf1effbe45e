import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

/** Just enough of SMTP to take a message from a real client. */
export async function startSmtpListener() {
  const listener = createServer((socket) => {
    const reply = (line) => socket.write(`${line}\r\n`);
    const recipients = [];
    let lines;
    reply('220 ready');
    createInterface({ input: socket, crlfDelay: Infinity })
      .on('error', () => {})
      .on('line', (line) => {
        if (lines && line !== '.') return lines.push(line);
        if (lines) {
          const blank = lines.indexOf('');
          listener.emit('mail', {
            recipients,
            headers: lines.slice(0, blank),
            body: lines.slice(blank + 1).join('\n'),
          });
        }
        if (line.startsWith('RCPT TO:')) recipients.push(line.slice('RCPT TO:'.length));
        lines = line === 'DATA' ? [] : undefined;
        reply(lines ? '354 go on' : '250 ok');
      });
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    nextMail: async () => (await once(listener, 'mail'))[0],
    close: () => listener.close(),
  };
}
