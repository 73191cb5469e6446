export const feedbackFeeds = {};
