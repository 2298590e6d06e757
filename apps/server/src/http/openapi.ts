import { type ConditionalSchemaConverter, type JSONSchema, type OpenAPI, OpenAPIGenerator } from '@orpc/openapi';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import {
  API_PREFIX,
  authContract,
  type ContractSchema,
  contract,
  photoView,
  statementQuery,
  statementView,
  uploadQuery,
} from '@tackle/core';
import { confirmation } from '../feeds/scb';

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

const jsonSchemaOf = (schema: ContractSchema['yup']) => convertSchema(schema) as OpenAPI.SchemaObject;

const fileUpload = (
  operationId: string,
  summary: string,
  query: ContractSchema['yup'],
  reply: ContractSchema['yup'],
) => {
  const { properties = {}, required = [] } = jsonSchemaOf(query);
  const parameters = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  const requestBody = { required: true, content: { 'application/octet-stream': {} } };
  return {
    post: { operationId, summary, parameters, requestBody, responses: { 200: json('OK', jsonSchemaOf(reply)) } },
  };
};

// These take a file, or a body that a bank defines, and so are served outside the contract.
const outsideContract = {
  '/media': fileUpload('media.upload', 'Upload a photo', uploadQuery, photoView),
  '/admin/statements': fileUpload(
    'statements.import',
    'Preview or import a bank statement, as CSV or xlsx',
    statementQuery,
    statementView,
  ),
  '/bank/scb/{token}': {
    post: {
      operationId: 'feeds.scb',
      summary: 'SCB’s payment confirmation',
      parameters: [{ name: 'token', in: 'path', required: true, schema: { type: 'string' } }],
      requestBody: json('As SCB sends it', jsonSchemaOf(confirmation)),
      responses: { 200: json('The reply that SCB expects', { type: 'object' }) },
    },
  },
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
  const paths = { ...document.paths, ...outsideContract };
  for (const operation of Object.values(paths).flatMap((path) => Object.values(path) as OpenAPI.OperationObject[])) {
    operation.responses = { ...operation.responses, '4XX': { $ref: '#/components/responses/refusal' } };
  }
  return { ...document, paths } as OpenAPI.Document;
}
