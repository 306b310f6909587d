/** JSON escapes control characters, so user text cannot send escape sequences to the terminal. */
export const printJson = value => console.log(JSON.stringify(value, null, 2));
