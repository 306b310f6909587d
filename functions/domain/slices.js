const SLICE_DURATION_MS = 40;

export const yieldToEventLoop = () =>
  new Promise(resolve => setTimeout(resolve, 0));

/**
 * Calls `callback(item, index)` for each of `items`, yielding to the event loop between
 * slices so that the screen stays responsive. `onProgress` receives a fraction from 0 to 1.
 */
export const forEachInSlices = async (items, callback, onProgress) => {
  let deadline = Date.now() + SLICE_DURATION_MS;
  for (let index = 0; index < items.length; index += 1) {
    callback(items[index], index);
    if (Date.now() >= deadline) {
      onProgress?.((index + 1) / items.length);
      await yieldToEventLoop();
      deadline = Date.now() + SLICE_DURATION_MS;
    }
  }
};

export const mapInSlices = async (items, callback) => {
  const results = [];
  await forEachInSlices(items, item => results.push(callback(item)));
  return results;
};
