import { ContactType } from '@crm/core/shapes/contact'
import { router } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import Upload from 'lucide-react-native/icons/upload'
import Users from 'lucide-react-native/icons/users'
import { useState } from 'react'
import { View } from 'react-native'
import { AddButton } from '@/components/ui/add-button'
import { Button } from '@/components/ui/button'
import { Chips } from '@/components/ui/chips'
import { PagedList } from '@/components/ui/paged-list'
import { SearchField } from '@/components/ui/text-field'
import { useIsOnline } from '@/store/hooks'
import { ContactRow } from './contact-row'
import { useContactSearch } from './use-contact-search'

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'lead', label: 'Leads' },
  { value: 'customer', label: 'Customers' },
]

export function ContactList() {
  const [search, setSearch] = useState('')
  const [filter, setFilter] = useState('all')
  const { query, contacts } = useContactSearch(search, ContactType.safeParse(filter).data)
  const online = useIsOnline()
  const action = {
    title: 'Add a contact',
    onPress: () => {
      router.push('/contacts/new')
    },
  }
  return (
    <>
      <View className="gap-2 px-4 pb-3">
        <SearchField label="Search by name, number or e-mail" value={search} onChange={setSearch} />
        <Chips label="Show" options={FILTERS} value={filter} onChange={setFilter} />
      </View>
      <PagedList
        query={query}
        items={contacts}
        renderItem={(contact) => (
          <ContactRow
            contact={contact}
            onPress={() => {
              router.push(`/contacts/${contact.id}`)
            }}
          />
        )}
        empty={
          search.trim() || filter !== 'all'
            ? {
                icon: SearchX,
                title: 'Nobody matches',
                message: online
                  ? 'Try fewer letters, or part of the number.'
                  : 'You’re offline, so only the contacts saved on this device were searched.',
                action,
              }
            : {
                icon: Users,
                title: 'No contacts yet',
                message:
                  'Every new caller becomes a lead here. You can also add people or import a list.',
                action,
              }
        }
      />
    </>
  )
}

export function ContactTools() {
  return (
    <View className="flex-row gap-4">
      <Button
        title="Import"
        aria-label="Import or export"
        variant="link"
        icon={Upload}
        onPress={() => {
          router.push('/contacts/import')
        }}
      />
      <AddButton label="New contact" href="/contacts/new" />
    </View>
  )
}
