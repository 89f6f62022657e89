import {useTranslation} from 'react-i18next';
import {LinkButton} from '../../components/buttons/LinkButton';

/** Checks all of `records` in a `selection` from useSelection, or clears them if all are checked. */
export function SelectAllButton({records, selection}) {
  const {t} = useTranslation();
  const areAllSelected = records.every(selection.isSelected);
  return (
    <LinkButton
      label={t(areAllSelected ? 'common.selectNone' : 'common.selectAll')}
      onPress={() => selection.setSelected(records, !areAllSelected)}
    />
  );
}
