import { createMailService } from './service.js';

export function createMail(context) {
  const { queue, deliver } = createMailService(context);
  return { service: { queue }, tasks: { deliverMail: deliver } };
}
