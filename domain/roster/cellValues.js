import {getSearchKey} from '../names.js';

const CANDIDATE_PATTERN = /^(candidat[eoa]|applicant|interviewee|aspirante|postulante|solicitante)s?$/;
const EMPLOYEE_PATTERN =
  /^(employee|staff|worker|colaboradora?|funcionari[oa]|empregad[oa]|emplead[oa]|trabajadora?)s?$/;

const INACTIVE_STATUS_PATTERNS = [
  /^(terminated|inactive|not active|former|resigned|retired|separated|dismissed|deceased|left|leaver)\b/,
  /^((in)?voluntarily terminated|no longer|ex)\b/,
  /^(desligad|demitid|inativ|aposentad|rescindid|exonerad|falecid)[oa]\b/,
  /^(inactiv|despedid|cesad|desvinculad|jubilad|retirad|finiquitad|fallecid)[oa]\b/,
  // Matched whole, because "baja médica" is sick leave.
  /^baja( definitiva| voluntaria)?$/,
  // Values of a column headed "Active".
  /^(no|nao|n|false|falso|0)$/,
];

const NAME_SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv|ph\.?d|m\.?d|rn|cpa|mba|esq)\.?$/i;
const TOTAL_PATTERN = /^(grand |sub-?)?tota(l|ls|is|les)\b/i;

/** Returns `employee`, `candidate`, or null if `text` names neither. */
export function parseKind(text) {
  const key = getSearchKey(text);
  if (CANDIDATE_PATTERN.test(key)) {
    return 'candidate';
  }
  return EMPLOYEE_PATTERN.test(key) ? 'employee' : null;
}

export function isInactiveStatus(text) {
  const key = getSearchKey(text);
  return INACTIVE_STATUS_PATTERNS.some(pattern => pattern.test(key));
}

export function isTotalLabel(text) {
  return TOTAL_PATTERN.test(text);
}

/** Converts "Kim, Grace" to "Grace Kim". A name such as "Tom Walsh, Jr." is returned unchanged. */
export function putFirstNameFirst(name) {
  const parts = name.split(/ ?, ?/).filter(part => part !== '');
  const suffixes = parts.filter(part => NAME_SUFFIX_PATTERN.test(part));
  const names = parts.filter(part => !NAME_SUFFIX_PATTERN.test(part));
  return names.length === 2 ? [names[1], names[0], ...suffixes].join(' ') : name;
}

export function isFilled(cell) {
  return cell.trim() !== '';
}
