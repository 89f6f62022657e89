import {useTranslation} from 'react-i18next';
import {LinkButton} from '../../../components/buttons/LinkButton';
import {SectionHeader} from '../../../components/headers/SectionHeader';
import {useFormatters} from '../../../hooks/useFormatters';

/** A heading with the number of selected `records` and a link that selects or clears them all. */
export function SelectionHeader({title, records, selection}) {
  const {t} = useTranslation();
  const {formatCount} = useFormatters();
  const selectedCount = records.filter(selection.isSelected).length;
  const isAllSelected = selectedCount === records.length;
  const label = t(isAllSelected ? 'common.selectNone' : 'common.selectAll');
  return (
    <SectionHeader
      title={title}
      detail={t('files.export.selectedCount', {
        selectedCount: formatCount(selectedCount),
        totalCount: formatCount(records.length),
      })}
      action={
        <LinkButton
          label={label}
          accessibilityLabel={`${title}: ${label}`}
          onPress={() => selection.setSelected(records, !isAllSelected)}
        />
      }
    />
  );
}
