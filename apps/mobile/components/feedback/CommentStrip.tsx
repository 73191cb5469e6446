import type { Comments, Drawing, VoiceNote } from "@rollaway/contracts";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { isShownAt } from "../../lib/playback/drawings";
import type { Playback } from "../../lib/playback/playback";
import { formatMoment } from "../../lib/playback/timeline";
import { useIsLandscape } from "../player/PlayerScreen";
import { usePlaybackState } from "../player/usePlayback";
import { ChipScroll, ChipWrap } from "../ui/Chip";
import { Icon } from "../ui/Icon";
import { Press } from "../ui/Press";
import { Text } from "../ui/Text";
import { INK_COLOURS, SHAPE_LABELS } from "./Drawings";
import { ShapeGlyph } from "./PenPicker";

export type Comment = Drawing | VoiceNote;

/** `Arrow at 0:05.0` */
export function commentName(comment: Comment): string {
  return `${"shape" in comment ? SHAPE_LABELS[comment.shape] : "Voice note"} at ${formatMoment(comment.tMs)}`;
}

function CommentChip({
  playback,
  comment,
  action,
}: {
  playback: Playback;
  comment: Comment;
  action: ReactNode;
}): ReactElement {
  const isDrawing = "shape" in comment;
  const isCurrent = usePlaybackState(playback, ({ timeline, positionMs, activeNote }) =>
    isDrawing ? isShownAt(comment, timeline, positionMs) : activeNote?.id === comment.id,
  );
  return (
    <View className={`flex-row items-center rounded-full ${isCurrent ? "bg-accent-soft" : "bg-card"}`}>
      <Press
        aria-label={commentName(comment)}
        className={`min-h-11 flex-row items-center gap-2 pl-1.5 ${action ? "" : "pr-4"}`}
        onPress={() => (isDrawing ? playback.jumpTo(comment.tMs) : playback.playVoiceNote(comment.id))}
      >
        <View className="size-8 items-center justify-center rounded-full bg-black">
          {isDrawing ? (
            <ShapeGlyph shape={comment.shape} colour={INK_COLOURS[comment.colour]} size={18} />
          ) : (
            <Icon name="volume-high" tone="white" size={18} />
          )}
        </View>
        <Text variant="strong" className="tabular-nums">
          {formatMoment(comment.tMs)}
        </Text>
        {!isDrawing && (
          <Text variant="caption" tone="secondary">
            {Math.max(1, Math.round(comment.lengthS))} s
          </Text>
        )}
      </Press>
      {action}
    </View>
  );
}

interface CommentStripProps {
  playback: Playback;
  comments: Comments;
  /** Buttons at a comment's end. */
  actionFor?(comment: Comment): ReactNode;
}

/** Every comment in order; a tap goes to it. Beneath the stage it keeps to one line, so the picture never shrinks. */
export function CommentStrip({ playback, comments, actionFor }: CommentStripProps): ReactElement {
  const chips = [...comments.drawings, ...comments.voiceNotes]
    .sort((a, b) => a.tMs - b.tMs)
    .map((comment) => (
      <CommentChip key={comment.id} playback={playback} comment={comment} action={actionFor?.(comment)} />
    ));
  return (
    <View role="group" aria-label="Comments">
      {useIsLandscape() ? <ChipWrap>{chips}</ChipWrap> : <ChipScroll>{chips}</ChipScroll>}
    </View>
  );
}
