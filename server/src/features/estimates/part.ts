import { ById } from '@crm/core/shapes/common'
import { Estimate, EstimateChanges, NewEstimate, SendDocument } from '@crm/core/shapes/document'
import { route } from '../../kernel/route.ts'
import type { Part, Runtime } from '../../runtime.ts'
import { readRoutes } from '../documents/read-routes.ts'
import { ESTIMATES } from '../documents/records.ts'
import { customerRoutes } from './customer-routes.ts'
import { createEstimate, editEstimate, sendEstimate } from './estimates.ts'

export function estimatesPart(runtime: Runtime): Part {
  const { db } = runtime
  const routes = [
    route({
      method: 'post',
      path: '/api/estimates',
      summary: 'Write an estimate',
      access: 'member',
      body: NewEstimate,
      answer: Estimate,
      status: 201,
      handle: ({ actor, body }) =>
        db.inBusiness(actor.businessId, (scope) => createEstimate(scope, body)),
    }),
    route({
      method: 'patch',
      path: '/api/estimates/:id',
      summary: 'Edit an estimate. A new total asks the customer again',
      access: 'member',
      params: ById,
      body: EstimateChanges,
      answer: Estimate,
      handle: ({ actor, params, body }) =>
        db.inBusiness(actor.businessId, (scope) => editEstimate(scope, params.id, body)),
    }),
    route({
      method: 'post',
      path: '/api/estimates/:id/send',
      summary: 'Send the customer a link to an estimate',
      access: 'member',
      params: ById,
      body: SendDocument,
      answer: Estimate,
      handle: ({ actor, params, body }) =>
        db.inBusiness(actor.businessId, (scope) =>
          sendEstimate(runtime, scope, params.id, body.channel)
        ),
    }),
  ]
  return { routes: [...readRoutes(runtime, ESTIMATES), ...routes, ...customerRoutes(runtime)] }
}
