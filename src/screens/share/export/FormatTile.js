import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/cards/Card';
import {IconDisc} from '../../../components/cards/IconDisc';
import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {Caption} from '../../../components/text/Caption';
import {Icon} from '../../../components/text/Icon';

const DISC_PROPS = {
  csv: {icon: 'file-table-outline', accent: 'green'},
  json: {icon: 'code-json', accent: 'purple'},
};

export function FormatTile({fileFormat, isSelected, onPress}) {
  const {t} = useTranslation();
  const title = fileFormat.toUpperCase();
  const description = t(`files.format.${fileFormat}`);
  return (
    <Card
      role="radio"
      label={`${title}, ${description}`}
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <Row align="flex-start" justify="space-between">
        <IconDisc {...DISC_PROPS[fileFormat]} />
        {isSelected ? <Icon name="check-circle" color="primaryText" /> : <Icon name="circle-outline" />}
      </Row>
      <View>
        <AppText variant="heading">{title}</AppText>
        <Caption>{description}</Caption>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1},
});
