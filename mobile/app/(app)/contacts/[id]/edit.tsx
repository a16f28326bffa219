export { EditContactScreen as default } from '@/components/contacts/contact-form'
