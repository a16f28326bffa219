import '@/global.css'
import { Provider } from 'react-redux'
import { AppFrame } from '@/components/shell/app-frame'
import { PlainStack } from '@/components/shell/plain-stack'
import { store } from '@/store'

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen'

export default function RootLayout() {
  return (
    <Provider store={store}>
      <AppFrame>
        <PlainStack />
      </AppFrame>
    </Provider>
  )
}
