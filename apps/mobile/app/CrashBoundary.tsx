import { hide as hideSplash } from "expo-splash-screen";
import { Component, type ReactElement, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { EmptyState } from "../components/ui/States";
import { useServices } from "../hooks/useServices";
import type { CrashReporter } from "../services/device/crashReporter";

interface BoundaryState {
  hasCrashed: boolean;
}

class Boundary extends Component<{ crashes: CrashReporter; children: ReactNode }, BoundaryState> {
  override state: BoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashes.report(error);
    hideSplash();
  }

  retry(): void {
    // The address would reopen the screen that crashed.
    if (Platform.OS === "web") history.replaceState(null, "", "/");
    this.setState({ hasCrashed: false });
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View role="main" className="flex-1 items-center justify-center bg-page p-5">
        <EmptyState
          icon="bandage-outline"
          tone="warning"
          title="Rollaway took a fall"
          detail="Something went wrong on that screen. Everything you logged or saved is safe."
          action={{ label: "Try again", onPress: () => this.retry() }}
        />
      </View>
    );
  }
}

/** The store lives outside it, so the queue goes on syncing behind a crashed screen. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  return <Boundary crashes={useServices().crashes}>{children}</Boundary>;
}
