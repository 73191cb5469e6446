// The effect of erasure on each column that references a person. A test fails for a table or foreign key missing here.
//   nulled      the column is set to null
//   deleted     the row is deleted
//   reassigned  the column is set to the id of a new anonymous athlete
//   retained    the column keeps the id, which no longer identifies a person
export const ERASURE_POLICY = {
  users: { id: "deleted" },
  sign_ins: { user_id: "deleted" },
  password_resets: { user_id: "deleted" },
  academies: { owner_id: "nulled" },
  members: { id: "retained", user_id: "nulled" },
  parent_links: { parent_id: "deleted", athlete_id: "deleted" },
  athlete_profiles: { member_id: "deleted" },
  sessions: { coach_id: "retained" },
  session_athletes: { athlete_id: "reassigned" },
  tallies: { athlete_id: "reassigned" },
  attempts: { athlete_id: "reassigned", logged_by: "retained" },
  skill_statuses: { athlete_id: "reassigned", updated_by: "retained" },
  state_changes: { athlete_id: "reassigned", changed_by: "retained" },
  competition_entries: { athlete_id: "deleted" },
  videos: { uploader_id: "retained" },
  video_tags: { athlete_id: "deleted" },
  feedback: { coach_id: "retained" },
  feedback_recipients: { athlete_id: "deleted" },
  feedback_views: { member_id: "deleted" },
  threads: { coach_id: "retained", parent_id: "retained", blocked_by: "retained", athlete_id: "deleted" },
  messages: { sender_id: "deleted" },
  concerns: { reporter_id: "retained", author_id: "retained" },
  notices: { member_id: "deleted", athlete_id: "deleted", subject_id: "deleted" },
  push_preferences: { member_id: "deleted" },
  // A random id only. It stops a replayed write from creating the erased row again.
  idempotency_keys: { result_id: "retained" },
  tombstones: { member_id: "deleted", athlete_id: "deleted" },

  // Deleted by cascade from their sign-in, session or feedback.
  refresh_tokens: {},
  push_registrations: {},
  session_blocks: {},
  drawings: {},
  voice_notes: {},

  // These contain no personal data, or only hashes of it.
  disciplines: {},
  levels: {},
  skills: {},
  competitions: {},
  rate_limits: {},
  erased_ids: {},
  worker_heartbeats: {},
};

/** Column names as `table.column`, optionally only those with `effect`. */
export function listPolicyColumns(effect?) {
  return Object.entries(ERASURE_POLICY).flatMap(([table, columns]) =>
    Object.keys(columns)
      .filter((column) => !effect || columns[column] === effect)
      .map((column) => `${table}.${column}`),
  );
}
