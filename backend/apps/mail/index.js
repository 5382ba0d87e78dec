import { createMailService } from './service.js';

export function createMail(context) {
  const { deliver, ...service } = createMailService(context);
  return { service, tasks: { deliverMail: deliver } };
}
