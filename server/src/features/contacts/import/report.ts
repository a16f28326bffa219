import type { ImportReport, RowProblem } from '@crm/core/shapes/contact-import'
import type { Chunk } from './entries.ts'

const PEOPLE_SHOWN = 3

export function addToReport(report: ImportReport, chunk: Chunk): void {
  const shown = chunk.entries.slice(0, PEOPLE_SHOWN - report.people.length)
  report.people.push(...shown.map(({ person }) => person))
  report.rejected = report.rejected.concat(chunk.rejected)
  report.warnings = report.warnings.concat(chunk.warnings)
  report.optedOut += chunk.optedOut
  report.unchanged += chunk.unchanged
}

export function sortReport(report: ImportReport): ImportReport {
  const byRow = (a: RowProblem, b: RowProblem) => a.row - b.row
  report.rejected.sort(byRow)
  report.warnings.sort(byRow)
  return report
}
