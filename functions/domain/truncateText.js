/** Returns `text` on one line, with single spaces. */
export const collapseWhitespace = text => text.replace(/\s+/g, ' ').trim();

/** Returns `text` on one line of at most `maxLength` UTF-16 units, cut after a word where possible. */
export const truncateText = (text, maxLength) => {
  const line = collapseWhitespace(text);
  if (line.length <= maxLength) {
    return line;
  }
  const spaceIndex = line.lastIndexOf(' ', maxLength - 1);
  const endIndex = spaceIndex > maxLength / 2 ? spaceIndex : maxLength - 1;
  // Drops trailing punctuation and the first half of a split surrogate pair.
  return `${line.slice(0, endIndex).replace(/[.,;:\ud800-\udbff]$/, '')}…`;
};
