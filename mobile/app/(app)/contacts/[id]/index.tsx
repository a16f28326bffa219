export { ContactScreen as default } from '@/components/contacts/contact-screen'
