/** Joins the non-empty `parts` of a row's second line. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
