import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useCommonStrings } from '../i18n/index.ts';
import { EmptyState } from '../ui/index.ts';

interface CrashGuardProps {
  onRetry(): void;
  children: ReactNode;
}

/** Offers a fresh start where an error while drawing would leave an empty screen. */
export class CrashGuard extends Component<CrashGuardProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  private readonly retry = (): void => {
    this.props.onRetry();
    this.setState({ crashed: false });
  };

  override render(): ReactNode {
    return this.state.crashed ? <Crashed onRetry={this.retry} /> : this.props.children;
  }
}

function Crashed({ onRetry }: { onRetry(): void }): ReactElement {
  const t = useCommonStrings();
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('crashTitle')}
      body={t('crashBody')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
