import { createORPCClient } from '@orpc/client';
import type { AnyContractRouter, ContractRouterClient } from '@orpc/contract';
import { OpenAPILink, type OpenAPILinkOptions } from '@orpc/openapi-client/fetch';
import { API_PREFIX } from './contract';
import { refusalFromBody } from './refusals';

export type HttpClientOptions = Omit<OpenAPILinkOptions<object>, 'url'>;

/** A typed client for a contract, which throws `Refusal` when the server says no. */
export function createHttpClient<Contract extends AnyContractRouter>(
  contract: Contract,
  serverUrl: string,
  options: HttpClientOptions = {},
): ContractRouterClient<Contract> {
  const url = serverUrl + API_PREFIX;
  return createORPCClient(
    new OpenAPILink(contract, { url, customErrorResponseBodyDecoder: refusalFromBody, ...options }),
  );
}
