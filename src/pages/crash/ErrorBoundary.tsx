import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle'
import { Component, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/ui/Button'
import { Screen } from '@/ui/Screen'
import { ScreenFooter } from '@/ui/ScreenFooter'
import { StateMessage } from '@/ui/StateMessage'

function CrashScreen({ onReopen }: { onReopen(): void }): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen>
      <StateMessage
        icon={WarningCircleIcon}
        tone='danger'
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      />
      <ScreenFooter>
        <Button label={t('common.crash.action')} onPress={onReopen} />
      </ScreenFooter>
    </Screen>
  )
}

interface ErrorBoundaryProps {
  onError(error: Error): void
  children: ReactNode
}

interface ErrorBoundaryState {
  hasError: boolean
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false }

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true }
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error)
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children
    return <CrashScreen onReopen={() => this.setState({ hasError: false })} />
  }
}
