import { choiceRoutes } from './choiceRoutes.js';
import { createChoiceService } from './choiceService.js';
import { notificationLetters } from './letters.js';
import { memberData } from './memberData.js';
import { notificationRoutes } from './routes.js';
import { createNotificationService } from './service.js';
import { createSubjects } from './subjects.js';

export function createNotifications(context) {
  const service = createNotificationService(context, createSubjects(context));
  const choices = createChoiceService(context);
  notificationRoutes(context.routes, service);
  choiceRoutes(context.routes, choices);
  return {
    service,
    tasks: { mailUnread: service.mailUnread },
    letters: notificationLetters(context, service, choices),
    memberData: memberData(context, service),
  };
}
