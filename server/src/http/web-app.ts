import express, { Router } from 'express'
import { existsSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

const BUILD_FOLDER = fileURLToPath(new URL('../../../mobile/dist', import.meta.url))

/** The app's web build. It routes in the browser, so every other page is its index. */
export function serveWebApp(): Router {
  return Router()
    .use(
      '/_expo',
      express.static(`${BUILD_FOLDER}/_expo`, { immutable: true, maxAge: '1y', fallthrough: false })
    )
    .use(express.static(BUILD_FOLDER))
    .get('/{*page}', (_request, response) => {
      if (existsSync(`${BUILD_FOLDER}/index.html`))
        response.sendFile('index.html', { root: BUILD_FOLDER })
      else response.status(503).type('text').send('The web app is not built. Run npm start.')
    })
}
