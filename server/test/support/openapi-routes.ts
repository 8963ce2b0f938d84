import openApiDocument from '../../openapi.json' with { type: 'json' };

function resolveSchema(schema) {
  const reference = schema.$ref ?? schema.allOf?.[0].$ref;
  return reference ? openApiDocument.components.schemas[reference.split('/').at(-1)] : schema;
}

/** The schema at `path` and all schemas inside it. An array contributes its first item. */
function listBodyFields(schemaOrReference, path = []) {
  const schema = resolveSchema(schemaOrReference);
  const children = schema.items ? [['0', schema.items]] : Object.entries(schema.properties ?? {});
  return [
    { in: 'body', name: path.join('.') || 'body', path, schema },
    ...children.flatMap(([key, child]) => listBodyFields(child, [...path, key])),
  ];
}

/** Every operation of the OpenAPI document, with its parameters and JSON body fields. */
export const ROUTES = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => {
    const bodySchema = operation.requestBody?.content['application/json']?.schema;
    return {
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      bodySchema,
      isMultipart: 'multipart/form-data' in (operation.requestBody?.content ?? {}),
      isPublic: 'security' in operation,
      fields: [...operation.parameters, ...(bodySchema ? listBodyFields(bodySchema) : [])],
    };
  }),
);

/** Builds the required properties from `validValues`, and sets `value` at `path`, if given. */
function buildBody(schemaOrReference, validValues, path?: string[], value?: unknown) {
  if (path?.length === 0) return value;
  const schema = resolveSchema(schemaOrReference);
  if (schema.items) return [buildBody(schema.items, validValues, path.slice(1), value)];

  const body = Object.fromEntries((schema.required ?? []).map((key) => [key, validValues[key]]));
  if (!path) return body;
  const [key, ...childPath] = path;
  return { ...body, [key]: buildBody(schema.properties[key], validValues, childPath, value) };
}

/** `encodeURIComponent` throws on a lone surrogate, so one is sent as invalid UTF-8. */
function encodeParameter(text: string) {
  return text
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

/** A request from `validValues`, keyed by field name, in which only `field` is set to `value`. */
export function buildRequest(route, validValues, field?, value?) {
  const pathValues = field?.in === 'path' ? { ...validValues, [field.name]: value } : validValues;
  const path = route.path.replace(/{(\w+)}/g, (_match, name) => encodeParameter(pathValues[name]));
  const query = field?.in === 'query' ? `?${field.name}=${encodeParameter(value)}` : '';
  const body = route.bodySchema && buildBody(route.bodySchema, validValues, field?.path, value);
  return {
    method: route.method,
    url: path + query,
    headers: { 'content-type': 'application/json' },
    payload: JSON.stringify(body),
  };
}
