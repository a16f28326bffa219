import { WebView } from 'react-native-webview'

export function PageView({ html }: { html: string }) {
  return <WebView source={{ html }} originWhitelist={['about:*']} javaScriptEnabled={false} />
}
