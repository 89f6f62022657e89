import {useTranslation} from 'react-i18next';
import {SectionHeader} from '../../../components/headers/SectionHeader';
import {RadioRow} from '../../../components/inputs/RadioRow';
import {RowGroup} from '../../../components/lists/RowGroup';

/** Asks whose backup it is. `isFromColleague` is null until the user answers. */
export function BackupAuthorChoice({isFromColleague, onChange}) {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader title={t('files.json.author.title')} />
      <RowGroup>
        <RadioRow
          title={t('files.json.author.mine')}
          subtitle={t('files.json.author.mineDescription')}
          isSelected={isFromColleague === false}
          onPress={() => onChange(false)}
        />
        <RadioRow
          title={t('files.json.author.colleague')}
          subtitle={t('files.json.author.colleagueDescription')}
          isSelected={isFromColleague === true}
          onPress={() => onChange(true)}
        />
      </RowGroup>
    </>
  );
}
