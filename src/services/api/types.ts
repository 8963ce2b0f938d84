import type { components } from './schema.generated';

/** The request and response bodies of the server's OpenAPI document. */
export type Schemas = components['schemas'];
