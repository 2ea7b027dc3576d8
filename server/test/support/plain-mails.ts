import { newContext, transact } from '../../src/platform/context';
import { queueMail } from '../../src/platform/mail/deliveries';

/** Queues `count` mails that are always worth sending, and sends what the allowance has room for. */
export async function queuePlainMails(server, count, { priority = 'usual', dueAt = server.now() } = {}) {
  const mail = { to: 'ola@estate.example', subject: 'Hello', paragraphs: [] };
  const kind = { kind: `plain-${priority}`, priority, compose: async () => mail };
  const { services } = server;
  services.features = [...services.features, { routes: [], mails: [kind] }];
  const deliveries = Array.from({ length: count }, () => ({ payload: null, dueAt }));
  await transact(newContext(services), (tx) => queueMail(tx, kind, deliveries));
  await services.outbox.sendDue();
  await server.settle();
}
