import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {IconDisc} from '../../components/cards/IconDisc';
import {ListRow} from '../../components/lists/ListRow';
import {OptionSheet} from '../../components/sheets/OptionSheet';
import {useOpenSheet} from '../../hooks/useOpenSheet';
import {updateSettings} from '../../redux/slices/settingsSlice';

/** Shows the setting `settingName` and lets the user change it to one of `values`. */
export function ChoiceSettingRow({settingName, values, icon, accent}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const currentValue = useSelector(state => state.settings[settingName]);
  const title = t(`settings.${settingName}.title`);

  function openOptions() {
    openSheet(
      <OptionSheet
        title={title}
        options={values.map(value => ({value, label: t(`settings.${settingName}.${value}`)}))}
        value={currentValue}
        onChange={value => dispatch(updateSettings({[settingName]: value}))}
      />,
    );
  }

  return (
    <ListRow
      leading={<IconDisc icon={icon} accent={accent} />}
      title={title}
      subtitle={t(`settings.${settingName}.${currentValue}`)}
      hasChevron
      onPress={openOptions}
    />
  );
}
