export const clipboard = {
  // A denied read returns an empty string, as it does on iOS.
  getText: () => navigator.clipboard.readText().catch(() => ''),
  setText: text => navigator.clipboard.writeText(text),
};
