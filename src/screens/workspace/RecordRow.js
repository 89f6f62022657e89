import {useTranslation} from 'react-i18next';
import {IconDisc} from '../../components/cards/IconDisc';
import {ListRow} from '../../components/lists/ListRow';
import {getFacetIcon, getPositionIcon} from '../../constants/icons';

function getRecordIcon(collectionName, record) {
  if (collectionName === 'people') {
    return 'account-outline';
  }
  return collectionName === 'positions' ? getPositionIcon(record) : getFacetIcon(record);
}

/** A ListRow for a position, a facet or a person. A deleted person has no name. */
export function RecordRow({collectionName, record, ...rowProps}) {
  const {t} = useTranslation();
  return (
    <ListRow
      leading={<IconDisc icon={getRecordIcon(collectionName, record)} />}
      title={record.title ?? record.name ?? t('sync.deletedPerson')}
      titleVariant="label"
      subtitle={t(`sync.recordTypes.${collectionName}`)}
      {...rowProps}
    />
  );
}

/** Flattens `{positions, facets, people}` arrays into list items for RecordRow. */
export function createRecordItems(recordsByCollection) {
  return Object.entries(recordsByCollection).flatMap(([collectionName, records]) =>
    records.map(record => ({id: `${collectionName}/${record.id}`, collectionName, record})),
  );
}
