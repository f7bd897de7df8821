import { Component, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n/use-translation';
import { createThemedStyles } from '../../themes/theme';
import { SPACING } from '../../themes/tokens';
import { EmptyState } from './EmptyState';

interface CrashBoundaryProps {
  children: ReactNode;
  onError: (error: unknown) => void;
}

function CrashNotice({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={useStyles().notice}>
      <EmptyState
        illustration="blocks"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.restart'), onPress: onRestart }}
      />
    </View>
  );
}

/** The app's error boundary. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashNotice onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: { flex: 1, padding: SPACING.gutter, backgroundColor: colors.background },
}));
