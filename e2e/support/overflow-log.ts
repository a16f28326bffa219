import { withConnection } from '../../server/src/db/driver.ts'
import { openEmbedded } from '../../server/src/db/embedded/driver.ts'

// Writes only to the write-ahead log, until it needs another 16 MB file.
const driver = await openEmbedded(process.env.DATA_DIR)
await withConnection(driver, (connection) =>
  connection.query(`SELECT pg_logical_emit_message(true, 'filler', repeat('a', 40000000))`)
)
await driver.close()
