import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {IconDisc} from '../../../components/cards/IconDisc';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {ListRow} from '../../../components/lists/ListRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {ConfirmationSheet} from '../../../components/sheets/ConfirmationSheet';
import {DeletionSheet} from '../../../components/sheets/DeletionSheet';
import {RequestBanner} from '../../../components/workspace/RequestBanner';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {useRequest} from '../../../hooks/useRequest';
import {AutomaticBack} from '../../../navigation/AutomaticBack';
import {ROUTES} from '../../../navigation/routeNames';
import {selectAccount, selectNeedsSignIn} from '../../../redux/selectors/connectionSelectors';
import {selectPendingCount} from '../../../redux/selectors/syncSelectors';
import {deleteAccount, signOut} from '../../../redux/thunks/accountThunks';
import {ActionRow} from '../ActionRow';
import {useDisconnectWarning} from '../useDisconnectWarning';

export function AccountScreen({navigation}) {
  const {t} = useTranslation();
  const openSheet = useOpenSheet();
  const request = useRequest();
  const account = useSelector(selectAccount);
  const needsSignIn = useSelector(selectNeedsSignIn);
  const pendingCount = useSelector(selectPendingCount);
  const disconnectWarning = useDisconnectWarning();

  if (needsSignIn) {
    return <AutomaticBack />;
  }

  function confirmSignOut() {
    openSheet(
      <ConfirmationSheet
        icon="logout"
        title={t('account.signOut.confirmTitle')}
        message={
          pendingCount > 0
            ? t('account.signOut.pending', {count: pendingCount})
            : t('account.signOut.message')
        }
        confirmLabel={t('account.signOut.title')}
        onConfirm={() => request.runRequest(signOut())}
      />,
    );
  }

  function confirmDeletion() {
    openSheet(
      <DeletionSheet
        title={t('account.deleteAccount.confirmTitle')}
        message={`${t('account.deleteAccount.message')} ${disconnectWarning}`}
        onConfirm={() => request.runRequest(deleteAccount())}
      />,
    );
  }

  return (
    <Screen title={t('account.title')} headerContent={<RequestBanner request={request} />}>
      <ScreenScrollView>
        <RowGroup>
          <ActionRow
            icon="account-outline"
            title={t('settings.userName.title')}
            subtitle={account.displayName || t('settings.userName.notSet')}
            onPress={() => navigation.navigate(ROUTES.DISPLAY_NAME)}
          />
          <ListRow
            leading={<IconDisc icon="email-outline" />}
            title={t('account.email')}
            subtitle={account.email}
          />
        </RowGroup>
        <RowGroup>
          <ActionRow
            icon="logout"
            title={t('account.signOut.title')}
            subtitle={t('account.signOut.detail')}
            hasChevron={false}
            onPress={confirmSignOut}
          />
          <ActionRow
            icon="trash-can-outline"
            title={t('account.deleteAccount.title')}
            subtitle={t('account.deleteAccount.detail')}
            isDestructive
            onPress={confirmDeletion}
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
