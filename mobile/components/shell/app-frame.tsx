import { DefaultTheme, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect, useMemo, type ReactNode } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ConfirmHost } from '@/components/ui/confirm'
import { ToastHost } from '@/components/ui/toast'
import { useColors } from '@/lib/use-colors'
import { useAppSelector } from '@/store/hooks'

/** Keeps every screen clear of the status bar and the keyboard, once the store is restored. */
export function AppFrame({ children }: { children: ReactNode }) {
  const restored = useAppSelector((state) => state.session.token !== undefined)
  const insets = useSafeAreaInsets()
  const { background, card, border, primary, foreground } = useColors()
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { background, card, border, primary, text: foreground, notification: primary },
    }),
    [background, card, border, primary, foreground]
  )
  useEffect(() => {
    void setBackgroundColorAsync(background)
  }, [background])

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
        <View className="flex-1" style={{ paddingTop: insets.top }}>
          {restored && children}
        </View>
      </KeyboardAvoidingView>
      <ConfirmHost />
      <ToastHost />
    </ThemeProvider>
  )
}
