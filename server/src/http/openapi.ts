import { ErrorAnswer } from '@crm/core/shapes/common'
import * as z from 'zod'
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi'
import type { Route } from '../kernel/route.ts'

const NamedError = ErrorAnswer.meta({ id: 'Error' })

export function describeApi(routes: readonly Route[]): object {
  const paths: ZodOpenApiPathsObject = {}
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}')
    paths[path] = { ...paths[path], [route.method]: describeRoute(route) }
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'AI Voice CRM', version: '1' },
    components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    paths,
  })
}

function describeRoute(route: Route): ZodOpenApiOperationObject {
  const { summary, access, params, query, body, answer, status = 200 } = route
  return {
    summary,
    description: access === 'owner' ? 'Owner only.' : undefined,
    security: access === 'public' ? [] : [{ token: [] }],
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    requestBody: body && {
      content:
        body instanceof z.ZodType
          ? json(body)
          : { 'application/octet-stream': {}, ...(body.orJson && json(body.orJson)) },
    },
    responses: {
      [status]: {
        description: 'Done',
        content: typeof answer === 'string' ? { [answer]: {} } : json(answer),
      },
      default: { description: 'Refused', content: json(NamedError) },
    },
  }
}

function json(schema: z.ZodType) {
  return { 'application/json': { schema } }
}
