export const reviewRequestHooks = undefined;
