import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { Remote } from "../../hooks/useRemote";
import { describeFailure } from "../../lib/failure";
import { SOFT_GROUNDS, type SoftTone } from "../../theme/tones";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Heading, Text } from "./Text";

interface StateProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: SoftTone;
  action?: { label: string; onPress(): unknown };
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, tone = "accent", action, children }: StateProps): ReactElement {
  return (
    <View className="items-center gap-3 rounded-card bg-card px-5 py-8">
      <View className={`size-16 items-center justify-center rounded-field ${SOFT_GROUNDS[tone]}`}>
        <Icon name={icon} tone={tone} size={30} />
      </View>
      <Heading className="text-center">{title}</Heading>
      {detail ? (
        <Text tone="secondary" className="max-w-80 text-center">
          {detail}
        </Text>
      ) : null}
      {action && <Button className="mt-1" {...action} />}
      {children}
    </View>
  );
}

/** A line of news inside a screen. */
export function Banner({ icon, title, detail, tone = "info", action }: StateProps): ReactElement {
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      className={`flex-row items-center gap-3 rounded-field px-4 py-3 ${SOFT_GROUNDS[tone]}`}
    >
      <Icon name={icon} tone={tone} size={22} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="plain" size="small" {...action} />}
    </View>
  );
}

interface FailureProps {
  error: unknown;
  retry(): void;
}

function failureState({ error, retry }: FailureProps): StateProps {
  const { retryable, ...words } = describeFailure(error);
  const icon = retryable ? "cloud-offline-outline" : "alert-circle-outline";
  return { ...words, icon, tone: "danger", action: retryable ? { label: "Retry", onPress: retry } : undefined };
}

export function ErrorState(props: FailureProps): ReactElement {
  return <EmptyState {...failureState(props)} />;
}

export function ErrorBanner(props: FailureProps): ReactElement | null {
  const state = props.error === undefined ? undefined : failureState(props);
  useAnnouncement(state?.title);
  return state ? <Banner {...state} /> : null;
}

const SKELETON_TILE = (
  <View className="h-36 flex-1 gap-3 rounded-card bg-card p-5">
    <View className="size-11 rounded-full bg-divider" />
    <View className="h-5 w-1/3 rounded-full bg-divider" />
    <View className="h-3 w-3/4 rounded-full bg-divider" />
  </View>
);

const SKELETON_SHAPES = {
  row: (
    <View className="flex-row items-center gap-3 rounded-row bg-card px-4 py-3">
      <View className="size-11 rounded-full bg-divider" />
      <View className="flex-1 gap-2">
        <View className="h-4 w-1/2 rounded-full bg-divider" />
        <View className="h-3 w-3/4 rounded-full bg-divider" />
      </View>
    </View>
  ),
  card: (
    <View className="gap-4 rounded-card bg-card p-5">
      <View className="h-4 w-1/3 rounded-full bg-divider" />
      <View className="h-32 rounded-tile bg-divider" />
    </View>
  ),
  tiles: (
    <View className="flex-row gap-3">
      {SKELETON_TILE}
      {SKELETON_TILE}
    </View>
  ),
};
type SkeletonShape = keyof typeof SKELETON_SHAPES;

export function Skeleton({ shapes = ["row", "row", "row"] }: { shapes?: SkeletonShape[] }): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading" className="gap-3">
      {shapes.map((shape, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: the shapes never move
        <View key={index}>{SKELETON_SHAPES[shape]}</View>
      ))}
    </View>
  );
}

interface LoadedProps<Data> {
  remote: Remote<Data>;
  shapes?: SkeletonShape[];
  children(data: Data): ReactNode;
}

/** A skeleton, then the content or the error with its retry. */
export function Loaded<Data>({ remote, shapes, children }: LoadedProps<Data>): ReactNode {
  if (remote.data !== undefined) return children(remote.data);
  return remote.error === undefined ? (
    <Skeleton shapes={shapes} />
  ) : (
    <ErrorState error={remote.error} retry={remote.retry} />
  );
}
