import { createContentService } from './contentService.js';
import { createLogService } from './logService.js';
import { memberData } from './memberData.js';
import { createMemberService } from './memberService.js';
import { notificationKinds } from './notificationKinds.js';
import { createModerationPresenter } from './presenter.js';
import { createReportService } from './reportService.js';
import { measureRoutes, reportRoutes } from './routes.js';

export function createModeration(context) {
  const presenter = createModerationPresenter(context);
  const log = createLogService(context, presenter);
  const content = createContentService(context, presenter, log);
  const members = createMemberService(context, presenter, log);
  const reports = createReportService(context, presenter, { content, members, log });
  reportRoutes(context.routes, reports);
  measureRoutes(context.routes, { content, members, log });
  return { service: { reports, members }, notificationKinds, memberData: memberData(context) };
}
