export { NewConversationScreen as default } from '@/components/inbox/new-conversation-screen'
