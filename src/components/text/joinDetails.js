/** Joins the non-empty `details` into one line, such as "Employee · Dec 14". */
export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}
