import type { Part, Runtime } from '../../runtime.ts'
import { attachmentRoute } from './attachments.ts'
import { conversationRoutes } from './conversation-routes.ts'
import { messageRoutes } from './message-routes.ts'

export function inboxPart(runtime: Runtime): Part {
  return {
    routes: [...conversationRoutes(runtime), ...messageRoutes(runtime), attachmentRoute(runtime)],
  }
}
