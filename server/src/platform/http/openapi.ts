import {
  API_ROOT,
  hasBody,
  consequenceSchema,
  paramNames,
  problems,
  refusals,
  valuesSchema,
  type Endpoint,
} from '@estate/contract';
import { z } from 'zod';

const SCOPES = { public: 'Anyone', user: 'Anyone signed in', member: 'Active members', admin: 'Admins' };
const BINARY = { type: 'string', format: 'binary' };

const errorSchema = z.object({
  code: z.enum(Object.keys(refusals)),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  problems: z
    .record(
      z.string(),
      z.object({
        problem: z.enum(Object.keys(problems)),
        limit: valuesSchema.valueType.optional(),
        values: valuesSchema.optional(),
      }),
    )
    .optional(),
  values: valuesSchema.optional(),
  consequences: z.array(consequenceSchema).optional(),
  agreement: z.string().optional(),
});

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  const { $schema: _dialect, ...rest } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return rest;
}

function describeRequest(endpoint: Endpoint): object {
  const inPath = paramNames(endpoint).map((name) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const input = jsonSchema(endpoint.input, 'input');
  const fields = Object.entries(input.properties ?? {});

  if (endpoint.photo === 'upload') {
    const schema = { type: 'object', properties: { file: BINARY }, required: ['file'] };
    return { requestBody: { required: true, content: { 'multipart/form-data': { schema } } } };
  }
  if (hasBody(endpoint) && fields.length > 0) {
    return {
      parameters: inPath,
      requestBody: { content: { 'application/json': { schema: input, example: endpoint.example } } },
    };
  }
  const inQuery = fields.map(([name, schema]) => ({
    name,
    in: 'query',
    required: input.required?.includes(name) ?? false,
    schema,
  }));
  return { parameters: [...inPath, ...inQuery] };
}

function describeSuccess({ output, photo }: Endpoint): object {
  if (output instanceof z.ZodVoid) return { 204: { description: 'Done' } };
  const content =
    photo === 'download'
      ? { 'image/jpeg': { schema: BINARY } }
      : { 'application/json': { schema: jsonSchema(output, 'output') } };
  return { 200: { description: 'Done', content } };
}

export function openApiDocument(endpoints: Endpoint[]): { openapi: string } & Record<string, unknown> {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {})[endpoint.method.toLowerCase()] = {
      summary: endpoint.summary,
      description: `Open to: ${SCOPES[endpoint.access]}`,
      security: endpoint.access === 'public' ? [] : [{ session: [] }],
      ...describeRequest(endpoint),
      responses: { ...describeSuccess(endpoint), default: { $ref: '#/components/responses/refusal' } },
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Housing Estate Community', version: '1' },
    servers: [{ url: API_ROOT }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: {
        refusal: {
          description: 'Refused',
          content: { 'application/json': { schema: jsonSchema(errorSchema, 'output') } },
        },
      },
    },
  };
}
