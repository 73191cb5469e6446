export const videoFeeds = {};
