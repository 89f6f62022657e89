import {PERSON_KINDS} from '@facetwise/domain/schemas/fields.js';
import {useTranslation} from 'react-i18next';
import {TopTabs} from './TopTabs';

/** `kind` is employee, candidate, or null for both. */
export function KindTabs({kind, onChange}) {
  const {t} = useTranslation();
  const tabs = [null, ...PERSON_KINDS].map(value => ({value, label: t(`common.kinds.${value ?? 'all'}`)}));
  return <TopTabs tabs={tabs} value={kind} onChange={onChange} />;
}
