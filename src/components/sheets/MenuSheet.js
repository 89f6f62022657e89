import {View} from 'react-native';
import {useCloseSheet} from '../../hooks/useCloseSheet';
import {Notice} from '../feedback/Notice';
import {ListRow} from '../lists/ListRow';
import {Icon} from '../text/Icon';
import {SheetLayout} from './SheetLayout';

/**
 * `items` is `[{icon, label, description?, isDestructive?, onPress}]`, where a falsy entry is skipped.
 * `lockReason` explains why some actions are absent.
 */
export function MenuSheet({title, lockReason, items}) {
  const closeSheet = useCloseSheet();
  return (
    <SheetLayout title={title}>
      {lockReason ? <Notice icon="lock-outline" message={lockReason} /> : null}
      <View>
        {items.filter(Boolean).map(({icon, label, description, isDestructive, onPress}) => (
          <ListRow
            key={label}
            leading={<Icon name={icon} color={isDestructive ? 'errorText' : 'primaryText'} />}
            title={label}
            titleVariant="label"
            titleColor={isDestructive ? 'errorText' : 'textPrimary'}
            subtitle={description}
            onPress={() => closeSheet(onPress)}
          />
        ))}
      </View>
    </SheetLayout>
  );
}
