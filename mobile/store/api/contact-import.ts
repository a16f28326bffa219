import type { ContactType } from '@crm/core/shapes/contact'
import { ImportProgress, ImportReport, type ColumnField } from '@crm/core/shapes/contact-import'
import { api } from './base'

const IMPORT_TIMEOUT_MS = 300_000

export interface ImportOrder {
  bytes: ArrayBuffer
  tag?: string
  type?: ContactType
  columns?: ColumnField[]
  preview?: boolean
  progressId?: string
}

const importApi = api.injectEndpoints({
  endpoints: (build) => ({
    importContacts: build.mutation<ImportReport, ImportOrder>({
      query: ({ bytes, columns, ...params }) => ({
        url: '/contacts/import',
        method: 'POST',
        params: { ...params, columns: columns?.join(',') },
        data: bytes,
        headers: { 'Content-Type': 'application/octet-stream' },
        timeout: IMPORT_TIMEOUT_MS,
        shape: ImportReport,
      }),
      invalidatesTags: (_report, _error, { preview }) => (preview ? [] : ['contacts', 'consents']),
    }),
    importProgress: build.query<ImportProgress, string>({
      query: (id) => ({ url: `/contacts/import/${id}`, shape: ImportProgress }),
    }),
  }),
})

export const { useImportContactsMutation, useImportProgressQuery } = importApi
