import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {IconButton} from './IconButton';

/** The `accessory` of a ListRow that opens the menu for `name`. It extends into the card's padding. */
export function RowMenuButton({name, onPress}) {
  const {t} = useTranslation();
  const {gutter} = useTheme();
  return (
    <View style={{marginRight: -gutter}}>
      <IconButton icon="dots-vertical" size={20} label={t('common.actionsFor', {name})} onPress={onPress} />
    </View>
  );
}
