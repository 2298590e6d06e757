import { type ConditionalSchemaConverter, type JSONSchema, type OpenAPI, OpenAPIGenerator } from '@orpc/openapi';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import { API_PREFIX, authContract, type ContractSchema, contract, mediaPurposes, photoView } from '@tackle/core';

const fromYup: ConditionalSchemaConverter = {
  condition: (schema) => schema !== undefined && 'yup' in schema,
  convert: (schema) => [true, convertSchema((schema as ContractSchema).yup) as JSONSchema],
};

const json = (description: string, schema: object) => ({ description, content: { 'application/json': { schema } } });

const refusal = json('A refusal', {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string' },
    message: { type: 'string' },
    problems: { type: 'array', items: { type: 'object' } },
  },
});

// Its body is not JSON, so it is served outside the contract.
const upload: OpenAPI.OperationObject = {
  operationId: 'media.upload',
  summary: 'Upload a photo',
  parameters: [{ name: 'purpose', in: 'query', required: true, schema: { type: 'string', enum: [...mediaPurposes] } }],
  requestBody: { required: true, content: { 'image/*': {} } },
  responses: { 200: json('OK', convertSchema(photoView)) },
};

export async function describeApi(): Promise<OpenAPI.Document> {
  const document = await new OpenAPIGenerator({ schemaConverters: [fromYup] }).generate(
    { auth: authContract, ...contract },
    {
      info: { title: 'Tackle marketplace API', version: '1' },
      servers: [{ url: API_PREFIX }],
      security: [{ bearer: [] }, {}],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } }, responses: { refusal } },
    },
  );
  const paths = { ...document.paths, '/media': { post: upload } };
  for (const operation of Object.values(paths).flatMap((path) => Object.values(path) as OpenAPI.OperationObject[])) {
    operation.responses = { ...operation.responses, '4XX': { $ref: '#/components/responses/refusal' } };
  }
  return { ...document, paths } as OpenAPI.Document;
}
