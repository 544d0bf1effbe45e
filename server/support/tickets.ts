import { randomInt } from 'node:crypto';

import type { SupportRequest } from '@/domain/support';
import { MINUTE_MS } from '@/domain/time-units';

import { countAttempt } from '../accounts/attempts';
import { withUserLocked } from '../accounts/users';
import type { Context } from '../context';
import type { Database, TicketRow } from '../database/tables';
import { logFailure } from '../log';

/** Long enough for the first attempt to have ended. */
const MAIL_AGAIN_AFTER_MS = 15 * MINUTE_MS;

const ticketIdOf = ({ number }: TicketRow) => `WS-${number}`;

/** Random, because a restored backup would set a counter back to numbers that writers already hold. */
async function newTicketNumber(db: Database): Promise<number> {
  const number = randomInt(100_000_000, 1_000_000_000);
  const taken = await db.selectFrom('tickets').select('id').where('number', '=', number).executeTakeFirst();
  return taken ? newTicketNumber(db) : number;
}

export async function openTicket(context: Context, userId: string, request: SupportRequest) {
  const stored = await withUserLocked(context.db, userId, async (transaction, { email }) => {
    const { id, category, body, includeDiagnostics, diagnostics } = request;
    const earlier = await transaction
      .selectFrom('tickets')
      .selectAll()
      .where('userId', '=', userId)
      .where('id', '=', id)
      .executeTakeFirst();
    if (earlier) return { ticket: earlier, email, isNew: false };

    await countAttempt({ ...context, db: transaction }, 'ticket', { email, knownDevice: true });
    const ticket: TicketRow = {
      userId,
      id,
      number: await newTicketNumber(transaction),
      category,
      body,
      diagnostics:
        includeDiagnostics && diagnostics
          ? `Device: ${diagnostics.device}\nApp version: ${diagnostics.appVersion}`
          : null,
      createdAt: context.now(),
      mailedAt: null,
    };
    await transaction.insertInto('tickets').values(ticket).execute();
    return { ticket, email, isNew: true };
  });
  // The ticket is safe in the database, so a slow mail server need not hold up the answer.
  if (stored.isNew) void mailTicket(context, stored.ticket, stored.email);
  return { ticketId: ticketIdOf(stored.ticket) };
}

async function mailTicket({ db, now, mailer, supportEmail }: Context, ticket: TicketRow, email: string) {
  try {
    await mailer.send({
      to: supportEmail,
      replyTo: email,
      subject: `Ticket ${ticketIdOf(ticket)}: ${ticket.category}`,
      text: [ticket.body, ticket.diagnostics].filter(Boolean).join('\n\n'),
    });
    await db.updateTable('tickets').set({ mailedAt: now() }).where('number', '=', ticket.number).execute();
  } catch (error) {
    logFailure(`Mailing ticket ${ticketIdOf(ticket)}`, error);
  }
}

export async function mailOverdueTickets(context: Context): Promise<void> {
  const overdue = context.db
    .selectFrom('tickets')
    .innerJoin('users', 'users.id', 'tickets.userId')
    .selectAll('tickets')
    .select('users.email')
    .where('mailedAt', 'is', null)
    .where('tickets.createdAt', '<', context.now() - MAIL_AGAIN_AFTER_MS)
    .orderBy('number')
    .limit(1);
  // Read one at a time, so that none is mailed after its account has been deleted.
  for (let next = await overdue.executeTakeFirst(); next;) {
    await mailTicket(context, next, next.email);
    next = await overdue.where('number', '>', next.number).executeTakeFirst();
  }
}
