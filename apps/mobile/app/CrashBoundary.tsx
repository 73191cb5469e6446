import { hide as hideSplash } from "expo-splash-screen";
import { Component, createContext, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { EmptyState } from "../components/ui/States";
import { useServices } from "../hooks/useServices";
import type { CrashReporter } from "../services/device/crashReporter";

/** True once the boundary has remounted its children after a crash. */
export const CrashRetryContext = createContext(false);

interface BoundaryState {
  status: "initial" | "crashed" | "retried";
}

class ErrorBoundary extends Component<{ crashes: CrashReporter; children: ReactNode }, BoundaryState> {
  override state: BoundaryState = { status: "initial" };

  static getDerivedStateFromError(): BoundaryState {
    return { status: "crashed" };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashes.reportError(error);
    hideSplash();
  }

  override render(): ReactNode {
    const { status } = this.state;
    if (status !== "crashed")
      return <CrashRetryContext value={status === "retried"}>{this.props.children}</CrashRetryContext>;
    return (
      <View role="main" className="flex-1 items-center justify-center bg-page p-5">
        <EmptyState
          icon="bandage-outline"
          tone="warning"
          title="Rollaway took a fall"
          detail="Something went wrong on that screen. Everything you logged or saved is safe."
          action={{ label: "Try again", onPress: () => this.setState({ status: "retried" }) }}
        />
      </View>
    );
  }
}

/** The store is created outside this boundary, so the queue keeps syncing after a render error. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary crashes={useServices().crashes}>{children}</ErrorBoundary>;
}
