import {useTranslation} from 'react-i18next';
import {IconDisc} from '../../../components/cards/IconDisc';
import {ListRow} from '../../../components/lists/ListRow';
import {joinDetails} from '../../../components/text/joinDetails';

const ICONS = {positions: 'briefcase-outline', facets: 'diamond-stone', people: 'account-multiple-outline'};
const COUNT_NAMES = ['addedCount', 'updatedCount', 'withdrawnCount'];

export function hasChangeCounts(changes) {
  return COUNT_NAMES.some(countName => changes[countName] > 0);
}

/** What a pull added, updated and withdrew in one collection. */
export function ChangeCountRow({collectionName, changes}) {
  const {t} = useTranslation();
  const details = COUNT_NAMES.map(
    countName => changes[countName] > 0 && t(`sync.pull.${countName}`, {count: changes[countName]}),
  );
  return (
    <ListRow
      leading={<IconDisc icon={ICONS[collectionName]} />}
      title={t(`sync.collections.${collectionName}`)}
      titleVariant="label"
      subtitle={joinDetails(...details)}
    />
  );
}
