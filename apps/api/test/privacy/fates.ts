// What erasure does to each table. A new table, or a new reference to a member or account, fails a test until it is here.
//   cleared  the reference is emptied
//   goes     the rows that name the person are deleted
//   moves    they pass to an anonymous athlete
//   stays    they keep naming the emptied row of a "Former coach" or "Former parent"; an athlete's go
export const FATES = {
  users: { id: "goes" },
  sign_ins: { user_id: "goes" },
  password_resets: { user_id: "goes" },
  academies: { owner_id: "cleared" },
  members: { id: "stays", user_id: "cleared" },
  parent_links: { parent_id: "goes", athlete_id: "goes" },
  athlete_profiles: { member_id: "goes" },
  sessions: { coach_id: "stays" },
  session_athletes: { athlete_id: "moves" },
  tallies: { athlete_id: "moves" },
  attempts: { athlete_id: "moves", logged_by: "stays" },
  skill_statuses: { athlete_id: "moves", updated_by: "stays" },
  state_changes: { athlete_id: "moves", changed_by: "stays" },
  competition_entries: { athlete_id: "goes" },
  videos: { uploader_id: "stays" },
  video_tags: { athlete_id: "goes" },
  feedback: { coach_id: "stays" },
  feedback_recipients: { athlete_id: "goes" },
  feedback_views: { member_id: "goes" },
  threads: { coach_id: "stays", parent_id: "stays", blocked_by: "stays", athlete_id: "goes" },
  messages: { sender_id: "goes" },
  concerns: { reporter_id: "stays", author_id: "stays" },
  notices: { member_id: "goes", athlete_id: "goes", subject_id: "goes" },
  push_preferences: { member_id: "goes" },
  tombstones: { member_id: "goes", athlete_id: "goes" },

  // These go with the sign-in, session or feedback that they belong to.
  refresh_tokens: {},
  push_registrations: {},
  session_blocks: {},
  drawings: {},
  voice_notes: {},

  // These hold nothing about a person, or only hashes.
  disciplines: {},
  levels: {},
  skills: {},
  competitions: {},
  idempotency_keys: {},
  rate_limits: {},
  erased_ids: {},
  worker_heartbeats: {},
};

export function columnsThat(...fates) {
  return Object.entries(FATES).flatMap(([table, columns]) =>
    Object.keys(columns).flatMap((column) => (fates.includes(columns[column]) ? `${table}.${column}` : [])),
  );
}
