export const moderationFeeds = {};
