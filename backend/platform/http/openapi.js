import { REFUSALS } from '@chalkbridge/rules/refusals';
import { z } from 'zod';
import { idempotencyHeader } from './idempotency.js';

const refusal = z.object({
  code: z.enum(Object.keys(REFUSALS)),
  message: z.string(),
  fields: z
    .record(z.string(), z.object({ code: z.string(), limit: z.number().optional() }))
    .optional(),
});

const jsonSchema = (schema, io) => ({
  ...z.toJSONSchema(schema, { io, unrepresentable: 'any' }),
  $schema: undefined,
});
const jsonContent = (schema, io) => ({ 'application/json': { schema: jsonSchema(schema, io) } });

function parametersIn(place, object) {
  return Object.entries(object?.shape ?? {}).map(([name, field]) => ({
    name,
    in: place,
    required: !field.safeParse(undefined).success,
    schema: jsonSchema(field, 'input'),
  }));
}

function describeRoute(route) {
  const isPublic = route.access === 'public';
  const headers = route.status === 201 && idempotencyHeader;
  const takes = route.body
    ? jsonContent(route.body, 'input')
    : route.consumes && { [route.consumes]: {} };
  const gives = route.returns
    ? jsonContent(route.returns, 'output')
    : route.produces && { [route.produces]: {} };
  return {
    summary: route.summary,
    security: isPublic ? [] : [{ accessToken: [] }],
    parameters: [
      ...parametersIn('path', route.params),
      ...parametersIn('query', route.query),
      ...parametersIn('header', headers),
    ],
    requestBody: takes && { content: takes },
    responses: {
      [route.status]: { description: 'Done', content: gives },
      '4XX': { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function describeApi(routes) {
  const paths = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeRoute(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Chalkbridge', version: '1' },
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      responses: { Refusal: { description: 'Refused', content: jsonContent(refusal, 'output') } },
    },
  };
}
