import { z } from 'zod';
import type { RateName } from './limits';

export const API_ROOT = '/api/v1';

export type Access = 'public' | 'user' | 'member' | 'admin';
export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Endpoint<
  Path extends string = string,
  Scope extends Access = Access,
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  method: Method;
  path: Path;
  access: Scope;
  summary: string;
  /** The query string of a GET or DELETE, and the JSON body otherwise. */
  input: Input;
  output: Output;
  /** A valid input, needed wherever `{}` is not one and the path has a parameter. */
  example?: unknown;
  /** Anything but a GET counts against `write` unless it names another rate. */
  rate?: RateName;
  /** The field that makes a GET a search, which is costly and has a rate. */
  searchesBy?: string;
  /** Set where a photo travels in place of JSON. */
  photo?: 'upload' | 'download';
}

const noInput = z.object({});

export function endpoint<
  Path extends string,
  Scope extends Access,
  Input extends z.ZodType = z.ZodType<object, object>,
  Output extends z.ZodType = z.ZodVoid,
>(
  route: `${Method} ${Path}`,
  access: Scope,
  details: Pick<Endpoint, 'summary' | 'rate' | 'searchesBy' | 'photo'> & {
    input?: Input;
    output?: Output;
    example?: z.input<Input>;
  },
): Endpoint<Path, Scope, Input, Output> {
  const [method, path] = route.split(' ');
  const { summary, example, rate, searchesBy, photo } = details;
  let input: z.ZodType | undefined;
  let output: z.ZodType | undefined;
  return {
    method,
    path,
    access,
    summary,
    example,
    rate,
    searchesBy,
    photo,
    // In the app, a schema is built by reading it.
    get input() {
      return (input ??= details.input ?? noInput);
    },
    get output() {
      return (output ??= details.output ?? z.void());
    },
  } as Endpoint<Path, Scope, Input, Output>;
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type Params<E extends Endpoint> = Record<ParamNames<E['path']>, string>;

/** What a client passes: the path's parameters and the input, in one object. */
export type Sent<E extends Endpoint> = Params<E> & z.input<E['input']>;
/** The same after validation, with defaults filled in. */
export type Received<E extends Endpoint> = Params<E> & z.output<E['input']>;
export type Reply<E extends Endpoint> = z.output<E['output']>;

export function hasBody({ method }: Endpoint): boolean {
  return method !== 'GET' && method !== 'DELETE';
}

/** Whether `POST /reads/check` can run it again: a signed-in caller's read of JSON. */
export function isCheckable({ method, access, photo }: Endpoint): boolean {
  return method === 'GET' && access !== 'public' && !photo;
}

export function paramNames({ path }: Endpoint): string[] {
  return Array.from(path.matchAll(/:(\w+)/g), (match) => match[1] as string);
}

/** Puts the path's parameters into the path, and returns the input that is left. */
export function fillPath(target: Endpoint, sent: object): { path: string; rest: Record<string, unknown> } {
  const rest: Record<string, unknown> = { ...sent };
  let path = target.path;
  for (const name of paramNames(target)) {
    path = path.replace(`:${name}`, encodeURIComponent(String(rest[name])));
    delete rest[name];
  }
  return { path, rest };
}

/** A refusal's HTTP status and its English wording. */
export type Refusals = Record<string, readonly [status: number, message: string]>;
