export class Emitter {
  #listeners = new Set();

  /** Adds `listener` and returns the function that removes it. */
  subscribe = listener => {
    this.#listeners.add(listener);
    return () => {
      this.#listeners.delete(listener);
    };
  };

  emit(event) {
    this.#listeners.forEach(listener => listener(event));
  }
}
