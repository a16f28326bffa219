import { contactLabel } from '@crm/core/names'
import type { Contact, ContactBrief } from '@crm/core/shapes/contact'
import { useState } from 'react'
import { Dialog } from '@/components/ui/dialog'
import { Field } from '@/components/ui/field'
import { SelectButton } from '@/components/ui/select'
import { Loaded } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { SearchField } from '@/components/ui/text-field'
import { ContactRow } from './contact-row'
import { useContactSearch } from './use-contact-search'

interface ContactFieldProps {
  label?: string
  value: ContactBrief | null | undefined
  onChange: (contact: Contact) => void
  error?: string
}

export function ContactField({ label = 'Contact', value, onChange, error }: ContactFieldProps) {
  const [open, setOpen] = useState(false)
  return (
    <Field label={label} error={error}>
      <SelectButton
        label={label}
        chosen={value ? contactLabel(value) : undefined}
        error={error}
        onPress={() => {
          setOpen(true)
        }}
      />
      <Dialog
        open={open}
        title={label}
        onClose={() => {
          setOpen(false)
        }}>
        <ContactChoices
          onChoose={(contact) => {
            onChange(contact)
            setOpen(false)
          }}
        />
      </Dialog>
    </Field>
  )
}

function ContactChoices({ onChoose }: { onChoose: (contact: Contact) => void }) {
  const [search, setSearch] = useState('')
  const { query, contacts } = useContactSearch(search)
  return (
    <>
      <SearchField label="Search contacts" value={search} onChange={setSearch} />
      {contacts.map((contact) => (
        <ContactRow
          key={contact.id}
          contact={contact}
          onPress={() => {
            onChoose(contact)
          }}
        />
      ))}
      {contacts.length === 0 && (
        <Loaded query={query}>
          {() => <Text tone="muted">Nobody matches. Add them under Contacts first.</Text>}
        </Loaded>
      )}
      {query.hasNextPage && <Text variant="meta">Search to see the rest.</Text>}
    </>
  )
}
