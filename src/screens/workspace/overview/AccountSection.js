import {getMemberName} from '@facetwise/domain/names.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Avatar} from '../../../components/cards/Avatar';
import {SectionHeader} from '../../../components/headers/SectionHeader';
import {Column} from '../../../components/layout/Column';
import {ListRow} from '../../../components/lists/ListRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {ROUTES} from '../../../navigation/routeNames';
import {selectAccount, selectNeedsSignIn} from '../../../redux/selectors/connectionSelectors';

export function AccountSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const account = useSelector(selectAccount);
  const needsSignIn = useSelector(selectNeedsSignIn);

  if (needsSignIn) {
    return null;
  }
  const name = getMemberName(account);
  return (
    <Column>
      <SectionHeader title={t('account.title')} />
      <RowGroup>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={account.displayName && account.email}
          hasChevron
          onPress={() => navigation.navigate(ROUTES.ACCOUNT)}
        />
      </RowGroup>
    </Column>
  );
}
