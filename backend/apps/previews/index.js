import { slowTask } from '../../platform/scheduler.js';
import { createPreviewPresenter } from './presenter.js';
import { createPreviewService } from './service.js';

export { hasThumbnail } from './queries.js';

export function createPreviews(context) {
  const { presentPage, thumbnailUrl } = createPreviewPresenter(context);
  const { index, read, prepare } = createPreviewService(context, presentPage);
  return { service: { index, read, thumbnailUrl }, tasks: { preparePreview: slowTask(prepare) } };
}
