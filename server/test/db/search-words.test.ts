import fc from 'fast-check'
import { expect, test } from 'vitest'
import { serverForFile } from '../support/server.ts'

const server = serverForFile()

test('search words are still those that the first release put in the index', async () => {
  const texts = fc.sample(fc.string({ unit: fc.constantFrom(...`.,-_+@()/\\&"'’ *[]^aZ9ñË\t`) }), {
    seed: 3,
    numRuns: 2000,
  })
  const { rows } = await server.runtime.db.system({
    runAcrossBusinesses: (tx) =>
      tx.$client.query(
        `SELECT words FROM unnest($1::text[]) AS words WHERE search_words(words) IS DISTINCT FROM
          array_remove(string_to_array(translate(folded(words), $2, repeat(' ', 12)), ' '), '')`,
        [texts, '.,-_+@()/\\&"']
      ),
  })
  expect(rows).toEqual([])
})
