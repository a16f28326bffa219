export { NewContactScreen as default } from '@/components/contacts/contact-form'
