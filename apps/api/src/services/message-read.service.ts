export const messageFeeds = {};
