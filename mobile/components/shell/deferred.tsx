import { lazy, Suspense, type ComponentType } from 'react'

// Gestures and animation are a fifth of the web bundle, and the first screen need not wait for them.
// They are fetched at start rather than on use, so that they are there when the connection is not.
const parts = import('./animated-parts')

export const Pipeline = deferred('Pipeline')
export const Orb = deferred('Orb')

function deferred(name: keyof Awaited<typeof parts>): ComponentType {
  const Part = lazy(async () => ({ default: (await parts)[name] }))
  return function Deferred() {
    return (
      <Suspense>
        <Part />
      </Suspense>
    )
  }
}
