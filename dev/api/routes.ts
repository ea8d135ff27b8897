import type { ErrorBody } from '@api/ApiError';
import type { paths } from '@api/schema';

import type { FakeDatabase } from './database';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of the schema that support `M`. */
export type PathFor<M extends Method> = {
  [P in keyof paths]: NonNullable<paths[P][M]> extends never ? never : P;
}[keyof paths];

type Operation<M extends Method, P extends keyof paths> = NonNullable<paths[P][M]>;
type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;

type ResponseBody<Op> = Op extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;

type HandlerContext<Op> = {
  database: FakeDatabase;
  params: Op extends { parameters: { path: infer Params } } ? Params : undefined;
  query: Op extends { parameters: { query?: infer Query } } ? NonNullable<Query> : never;
  body: Op extends { requestBody?: infer Body } ? JsonContent<NonNullable<Body>> : undefined;
};

export type Handler<M extends Method, P extends keyof paths> = (
  context: HandlerContext<Operation<M, P>>,
) => ResponseBody<Operation<M, P>>;

export type FakeRoute = {
  method: Method;
  path: string;
  handle: (context: never) => unknown;
};

export function defineRoute<M extends Method, P extends PathFor<M>>(
  method: M,
  path: P,
  handle: Handler<M, P>,
): FakeRoute {
  return { method, path, handle };
}

export class FakeHttpError extends Error {
  constructor(
    readonly status: number,
    readonly body?: ErrorBody,
  ) {
    super(`The in-memory API responded with status ${status}`);
  }
}

export function requireRecord<Item>(record: Item | null | undefined): Item {
  if (record === null || record === undefined) {
    throw new FakeHttpError(404, { code: 'not_found', message: 'We could not find that.' });
  }
  return record;
}

export function findRecord<Item extends { id: string }>(records: Item[], id: string): Item {
  return requireRecord(records.find(record => record.id === id));
}

export function paginate<Item>(
  records: Item[],
  { cursor, limit = 50 }: { cursor?: string | null; limit?: number },
): { items: Item[]; nextCursor: string | null } {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  return {
    items: records.slice(startIndex, endIndex),
    nextCursor: endIndex < records.length ? String(endIndex) : null,
  };
}
