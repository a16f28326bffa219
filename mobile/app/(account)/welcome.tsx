export { WelcomeScreen as default } from '@/components/account/welcome-screen'
