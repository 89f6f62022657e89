/** The `displayName` of a deleted account is null. */
export function formatMemberName({displayName}, t) {
  return displayName === null
    ? t('report.person.deletedAccount')
    : displayName || t('report.person.unnamedMember');
}
