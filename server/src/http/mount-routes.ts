import express, { Router, type Request, type RequestHandler, type Response } from 'express'
import { promisify } from 'node:util'
import * as z from 'zod'
import type { Database } from '../db/database.ts'
import { Refusal } from '../kernel/errors.ts'
import type { RawReply, Route } from '../kernel/route.ts'
import { authorize } from './authorize.ts'
import { readInput } from './read-input.ts'

const MAX_JSON_BYTES = 2 ** 20

export function mountRoutes(db: Database, routes: readonly Route[]): Router {
  const router = Router()
  // `/contacts/import` must be tried before `/contacts/:id`.
  const literalFirst = routes.toSorted((a, b) => countParams(a) - countParams(b))
  for (const route of literalFirst) router[route.method](route.path, handlerFor(db, route))
  return router
}

function handlerFor(db: Database, route: Route): RequestHandler {
  const readBody = bodyReader(route.body)
  return async (http, response) => {
    const actor = await authorize(db, route.access, http.headers.authorization)
    const params = route.params?.safeParse(http.params)
    if (params?.error) throw new Refusal('not_found', 'No such record.')
    const query = route.query && readInput(route.query, withoutBlanks(http.query))
    const body = await readBody(http, response)
    const request = { actor, params: params?.data, query, body, http }
    const result = await route.handle(request as Parameters<Route['handle']>[0])

    response.status(route.status ?? 200)
    if (typeof route.answer === 'string') await (result as RawReply)(response.type(route.answer))
    else response.json(z.encode(route.answer, result))
  }
}

function bodyReader(shape: Route['body']): (http: Request, response: Response) => unknown {
  if (!shape) return () => undefined
  const anyType = () => true
  if (shape instanceof z.ZodType) {
    const parseJson = promisify(express.json({ type: anyType, limit: MAX_JSON_BYTES }))
    return (http, response) =>
      parseJson(http, response).then(() => readInput(shape, http.body ?? {}))
  }
  const collect = promisify(express.raw({ type: anyType, limit: shape.maxBytes }))
  const readJson = bodyReader(shape.orJson)
  return async (http, response) => {
    if (shape.orJson && http.is('json')) return readJson(http, response)
    await collect(http, response)
    return (http.body as Buffer | undefined) ?? Buffer.alloc(0)
  }
}

function withoutBlanks(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''))
}

function countParams({ path }: Route): number {
  return path.split(':').length
}
