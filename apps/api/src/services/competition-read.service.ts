export const competitionFeeds = {};
