import type { Role } from '@crm/core/shapes/account'
import type { Request, Response } from 'express'
import type { WebSocket } from 'ws'
import type * as z from 'zod'

export interface SignedInUser {
  userId: string
  tokenHash: string
}

export interface SignedInMember extends SignedInUser {
  memberId: string
  businessId: string
  role: Role
}

interface ActorByAccess {
  public: null
  user: SignedInUser
  member: SignedInMember
  owner: SignedInMember
}
export type Access = keyof ActorByAccess

/** The body as it came, for uploads and signed webhooks. */
export interface RawBody {
  maxBytes: number
  /** Parsed in place of the bytes when the request says that it is JSON. */
  orJson?: z.ZodType
}

type Parsed<Shape> = Shape extends z.ZodType
  ? z.output<Shape>
  : Shape extends RawBody
    ? Buffer | (Shape extends { orJson: z.ZodType } ? z.output<Shape['orJson']> : never)
    : undefined

type Awaitable<Value> = Value | Promise<Value>

/** A reply that is not JSON: a page, a file or a redirect. */
export type RawReply = (response: Response) => unknown

export interface Route<
  A extends Access = Access,
  Params = z.ZodObject | undefined,
  Query = z.ZodObject | undefined,
  Body = z.ZodType | RawBody | undefined,
  Answer = z.ZodType | string,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete'
  /** In Express's syntax, from the root: `/api/calls/:id`. */
  path: string
  summary: string
  access: A
  params?: Params
  query?: Query
  body?: Body
  /** The shape of the JSON answer, which drops every other field, or a raw reply's media type. */
  answer: Answer
  /** 200 unless given. */
  status?: 201
  handle(request: {
    actor: ActorByAccess[A]
    params: Parsed<Params>
    query: Parsed<Query>
    body: Parsed<Body>
    http: Request
  }): Awaitable<Answer extends z.ZodType ? z.output<Answer> : RawReply>
}

export function route<
  A extends Access,
  Answer extends z.ZodType | string,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | RawBody | undefined = undefined,
>(description: Route<A, Params, Query, Body, Answer>): Route {
  return description
}

/** A WebSocket for members. `open` runs once the hello frame's token has been accepted. */
export interface SocketRoute {
  path: string
  open(socket: WebSocket, actor: SignedInMember, query: URLSearchParams): void | Promise<void>
}
