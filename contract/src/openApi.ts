import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { endpoints } from './endpoints';
import { errorReplySchema } from './errors';
import { clientFrameSchema, serverFrameSchema } from './frames';

const UPLOAD_BODY = {
  'multipart/form-data': {
    schema: { type: 'object', required: ['file'], properties: { file: { type: 'string', format: 'binary' } } },
  },
};

function jsonSchema(schema: z.ZodType): z.core.JSONSchema.BaseSchema {
  return { ...z.toJSONSchema(schema, { io: 'input' }), $schema: undefined };
}

function parametersOf({ path, query }: Endpoint): object[] {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const { properties = {}, required = [] } = query ? jsonSchema(query) : {};
  return [
    ...inPath,
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function describe(operationId: string, endpoint: Endpoint): object {
  const { summary, access, body, upload, reply } = endpoint;
  const json = (schema: z.ZodType): object => ({ 'application/json': { schema: jsonSchema(schema) } });
  const content = upload ? UPLOAD_BODY : body && json(body);
  return {
    operationId,
    summary: access === 'admin' ? `${summary} (admins)` : summary,
    security: access === 'public' ? [] : [{ bearer: [] }],
    parameters: parametersOf(endpoint),
    requestBody: content && { required: true, content },
    responses: {
      ...(reply ? { 200: { description: 'Done', content: json(reply) } } : { 204: { description: 'Done' } }),
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

/** The source of docs/openapi.json. */
export function buildOpenApi(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {})[endpoint.method.toLowerCase()] = describe(name, endpoint);
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Live Chat CRM',
      version: '1',
      description: 'The socket and the webhooks are in api.md and channels.md.',
    },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: {
          description: 'Refused or failed',
          content: { 'application/json': { schema: jsonSchema(errorReplySchema) } },
        },
      },
      schemas: { ServerFrame: jsonSchema(serverFrameSchema), ClientFrame: jsonSchema(clientFrameSchema) },
    },
  };
}
