import { z } from 'zod';
import { textSchema } from '../fields';
import type { Role } from '../staff';

/** A route, declared once. The server answers it with `serve`, and a till calls it with `useServer`. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Each `:name` in it is a parameter. */
  path: string;
  access: Role | 'public' | 'employee' | 'anyAdmin' | 'till';
  summary: string;
  query?: z.ZodType;
  body?: z.ZodType;
  /** For a body above the server's usual limit. */
  maxBytes?: number;
  reply: z.ZodType;
  /** It may take minutes, so a till waits for it. */
  slow?: true;
}

export const endpoint = <const Declared extends Endpoint>(declared: Declared): Declared => declared;

export const PATH_PARAMETER = /:(\w+)/g;

type NamesIn<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | NamesIn<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type Part<Route, Name extends string> = Route extends Record<Name, z.ZodType> ? Record<Name, z.output<Route[Name]>> : unknown;

/** Whichever of `params`, `query` and `body` the endpoint has. */
export type InputOf<Route extends Endpoint> = ([NamesIn<Route['path']>] extends [never]
  ? object
  : { params: Record<NamesIn<Route['path']>, string> }) &
  Part<Route, 'query'> &
  Part<Route, 'body'>;

export type ReplyOf<Route extends Endpoint> = z.output<Route['reply']>;

/** The version of a record that its editor saw. Saving an older one is refused with `editConflict`. */
export const versionSchema = z.int32().min(0);

export const csvFileSchema = z.object({ name: z.string(), text: z.string() });
export type CsvFile = z.infer<typeof csvFileSchema>;

export const pageQuerySchema = z.object({
  search: textSchema(120).optional(),
  /** The `next` of the page before. */
  after: textSchema(4000).optional(),
  limit: z.coerce.number().int().min(1).max(200).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  next: string | null;
}

export const pageOf = <Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> =>
  z.object({ items: z.array(item), next: z.string().nullable() });
