import { textbookQuery, textbookView } from '@chalkbridge/rules/catalogue';
import { byId } from '@chalkbridge/rules/fields';
import { confirmedFile, uploadTicket } from '@chalkbridge/rules/files';
import {
  resourceCard,
  resourceChanges,
  resourceQuery,
  resourceView,
  uploadInput,
} from '@chalkbridge/rules/library';
import { pageOf, pageQuery } from '@chalkbridge/rules/paging';
import { previewView } from '@chalkbridge/rules/previews';

export function resourceRoutes(routes, resources) {
  routes.get(
    '/resources',
    { summary: 'List or search resources', query: resourceQuery, returns: pageOf(resourceCard) },
    ({ member, query }) => resources.list(member, query),
  );

  routes.get(
    '/resources/:id',
    { summary: 'Read a resource, with a link to its file', params: byId, returns: resourceView },
    ({ member, params }) => resources.read(member, params.id),
  );

  routes.get(
    '/resources/:id/preview',
    {
      summary: "Look inside a resource's file",
      params: byId,
      query: pageQuery,
      returns: previewView,
    },
    ({ member, params, query }) => resources.readPreview(member, params.id, query),
  );

  routes.post(
    '/resources/upload-init',
    {
      summary: 'Announce an upload, for a resource or another purpose',
      body: uploadInput,
      status: 201,
      returns: uploadTicket,
    },
    ({ member, body }) => resources.beginUpload(member, body),
  );

  routes.post(
    '/resources/:id/confirm',
    { summary: 'Confirm my upload', params: byId, returns: resourceView.or(confirmedFile) },
    ({ member, params }) => resources.confirmUpload(member, params.id),
  );

  routes.patch(
    '/resources/:id',
    { summary: 'Edit my resource', params: byId, body: resourceChanges, returns: resourceView },
    ({ member, params, body }) => resources.edit(member, params.id, body),
  );

  routes.get(
    '/textbooks',
    {
      summary: 'Suggest textbooks that members have named',
      query: textbookQuery,
      returns: pageOf(textbookView),
    },
    ({ query }) => resources.listTextbooks(query),
  );

  routes.delete(
    '/resources/:id',
    { summary: 'Cancel my upload, or delete my resource', params: byId },
    ({ member, params }) => resources.remove(member, params.id),
  );
}
