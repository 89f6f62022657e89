import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/cards/Avatar';
import {ListRow} from '../../../components/lists/ListRow';
import {joinDetails} from '../../../components/text/joinDetails';
import {ROUTES} from '../../../navigation/routeNames';

export function UnevaluatedPersonRow({person: {id, name, kind, positionTitle, externalId}, filters}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(t(`common.kind.${kind}`), positionTitle, externalId)}
      hasChevron
      onPress={() =>
        navigation.navigate(ROUTES.PERSON_REPORT, {personId: id, personName: name, positionTitle, filters})
      }
    />
  );
}
